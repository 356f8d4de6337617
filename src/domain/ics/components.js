// ICAL.parse reads a file in one call and throws at its first malformed line. Here the file is divided first, so that it
// can be read in steps and a malformed line affects one entry.
import ICAL from 'ical.js';

const {icalendar} = ICAL.design;

/** Converts only text values. Dates and rules keep the file's notation, because ical.js does not validate dates. */
export const DESIGN_SET = {...icalendar, value: {text: icalendar.value.text}};

const BOUNDARY_PATTERN =
  /(?:^\s*|[\r\n]\uFEFF?)(BEGIN|END):(VCALENDAR|VEVENT|VTODO|VJOURNAL|VFREEBUSY|VTIMEZONE)[ \t]*(?=[\r\n]|$)/gi;
const TEXT_PROPERTIES = ['summary', 'description', 'location'];

const USED_PROPERTIES = new Set([
  ...['uid', 'sequence', 'last-modified', 'status', 'class', 'transp'],
  ...['summary', 'description', 'location', 'geo', 'url'],
  ...['dtstart', 'dtend', 'duration', 'x-microsoft-cdo-alldayevent'],
  ...['rrule', 'exrule', 'rdate', 'exdate', 'recurrence-id'],
  ...['tzid', 'tzoffsetfrom', 'tzoffsetto', 'x-wr-timezone', 'method'],
]);

/**
 * Yields `{name, body, isTruncated}` for each calendar header, entry and time zone of `text`, and with a null `name` for
 * the text between them. If the file ends before END:VCALENDAR, the last item has `isTruncated`.
 */
export function* splitComponents(text) {
  let openSection = null;
  for (const match of text.matchAll(BOUNDARY_PATTERN)) {
    if (openSection) {
      yield {name: openSection.name, body: text.slice(openSection.index, match.index)};
    }
    const isBegin = match[1].toUpperCase() === 'BEGIN';
    const name = match[2].toLowerCase();
    const isCalendarEnd = !isBegin && name === 'vcalendar';
    const index = match.index + match[0].length;
    openSection = isCalendarEnd ? null : {name: isBegin ? name : null, index};
  }
  if (openSection) {
    yield {name: openSection.name, body: text.slice(openSection.index), isTruncated: true};
  }
}

/** Returns the lower-case property name that starts `line`, or null if `line` is text that should have been folded. */
function readPropertyName(line) {
  const writtenName = /^[a-z][\w-]*(?=[;:])/i.exec(line)?.[0];
  if (!writtenName) {
    return null;
  }
  const name = writtenName.toLowerCase();
  const isProperty =
    writtenName === writtenName.toUpperCase() ||
    Object.hasOwn(icalendar.property, name) ||
    /^(x-|begin$|end$)/.test(name);
  return isProperty ? name : null;
}

function unfoldLines(body) {
  const lines = [{name: null, text: ''}];
  for (const text of body.split(/[\r\n]+/).filter(Boolean)) {
    const name = readPropertyName(text);
    const lastLine = lines[lines.length - 1];
    if (name) {
      lines.push({name, text});
    } else if (text[0] === ' ' || text[0] === '\t') {
      lastLine.text += text.slice(1);
    } else {
      lastLine.text += TEXT_PROPERTIES.includes(lastLine.name) ? `\\n${text}` : text;
    }
  }
  return lines;
}

function addProperty(component, {name, text}) {
  try {
    const [, parameters, , ...values] = ICAL.parse.property(text, DESIGN_SET);
    component.properties[name] ??= [];
    for (const value of values.flat()) {
      component.properties[name].push({parameters, value: value.trim()});
    }
  } catch {
    component.isMalformed = true;
  }
}

/** Returns `{name, properties, children, isMalformed}`. `properties` maps a name to a list of `{parameters, value}`. */
export function parseComponent({name, body}) {
  const stack = [{name, properties: {}, children: []}];
  for (const line of unfoldLines(body)) {
    const component = stack[stack.length - 1];
    if (line.name === 'begin') {
      const childName = line.text.slice('BEGIN:'.length).trim().toLowerCase();
      const child = {name: childName, properties: {}, children: []};
      component.children.push(child);
      stack.push(child);
    } else if (line.name === 'end' && stack.length > 1) {
      stack.pop();
    } else if (USED_PROPERTIES.has(line.name)) {
      addProperty(component, line);
    }
  }
  return stack[0];
}

export function listProperties(component, name) {
  return component.properties[name]?.filter(({value}) => value) ?? [];
}

export function getProperty(component, name) {
  return component.properties[name]?.find(({value}) => value);
}

/** Returns the first value of the property `name`, or an empty string. */
export function getValue(component, name) {
  return getProperty(component, name)?.value ?? '';
}

export function hasKeyword(component, name, keyword) {
  return getValue(component, name).toUpperCase() === keyword;
}

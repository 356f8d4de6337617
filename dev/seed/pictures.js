// The demo's pictures, drawn as SVG on a 1200 × 900 canvas. The same subject and variant always give the same picture.

export const PICTURE_SIZE = {width: 1200, height: 900};

/** The sky from top to horizon, the sun, and the land from far to near. */
const PALETTES = [
  {sky: ['#6FB1E4', '#E3E6FA'], sun: '#FFFBEA', land: ['#9DB8D9', '#6489B0', '#3C6082', '#1F3B52']},
  {sky: ['#D9759C', '#FFD9B8'], sun: '#FFF3DC', land: ['#D3929C', '#A9617C', '#743D5C', '#44233D']},
  {sky: ['#6CCBC0', '#F1F7D4'], sun: '#FFFFF0', land: ['#9CCDB0', '#5FA58C', '#35786A', '#1B4A45']},
  {sky: ['#E8905F', '#FCE9B5'], sun: '#FFFAE3', land: ['#E3AE7C', '#C47C52', '#8F4E38', '#532C26']},
  {sky: ['#1C2456', '#9A77B8'], sun: '#FBF1D0', land: ['#6F62A3', '#4A4682', '#2E2F5E', '#171A38']},
];

/** Returns `getRandom(min, max)`, a Lehmer generator. */
function createRandom(seed) {
  let state = ((seed + 1) * 715_827_881) % 2_147_483_647;
  return (min, max) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + ((max - min) * state) / 2_147_483_647;
  };
}

function drawShapes(count, drawShape) {
  return Array.from({length: count}, (_, index) => drawShape(index)).join('');
}

function drawSky({sky, sun}, getRandom) {
  const center = `cx="${getRandom(300, 900)}" cy="${getRandom(170, 300)}" fill="${sun}"`;
  return `<linearGradient id="sky" x2="0" y2="0.7"><stop stop-color="${sky[0]}"/>
    <stop offset="1" stop-color="${sky[1]}"/></linearGradient>
    <rect width="1200" height="900" fill="url(#sky)"/>
    <circle ${center} r="130" opacity="0.18"/><circle ${center} r="78"/>`;
}

function drawRidge({y, fill}, getRandom) {
  const peaks = drawShapes(9, index => {
    const height = index % 2 === 0 ? getRandom(0, 50) : getRandom(80, 210);
    return `L${index * 170 - 80 + getRandom(-50, 50)} ${y - height}`;
  });
  return `<path d="M-150 900${peaks}L1350 900Z" fill="${fill}"/>`;
}

function drawHill({y, fill}, getRandom) {
  const curve = `Q300 ${y + getRandom(-110, 70)} 620 ${y}T1200 ${y}`;
  return `<path d="M0 900V${y}${curve}V900Z" fill="${fill}"/>`;
}

function drawMountains({land}, getRandom) {
  const pine = 'M0-200 34-130H16L52-66H26L68 0H8V60H-8V0H-68L-26-66H-52L-16-130H-34Z';
  return [
    drawRidge({y: 520, fill: land[0]}, getRandom),
    drawRidge({y: 660, fill: land[1]}, getRandom),
    drawHill({y: 720, fill: land[2]}, getRandom),
    drawHill({y: 830, fill: land[3]}, getRandom),
    drawShapes(7, () => {
      const transform = `translate(${getRandom(60, 1140)} 850) scale(${getRandom(0.6, 1.3)})`;
      return `<path d="${pine}" transform="${transform}" fill="${land[3]}"/>`;
    }),
  ];
}

function drawCoast({land, sky, sun}, getRandom) {
  return [
    drawHill({y: 500, fill: land[0]}, getRandom),
    `<rect y="560" width="1200" height="340" fill="${land[1]}"/>`,
    drawShapes(22, () => {
      const wave = `M${getRandom(0, 1150)} ${getRandom(580, 820)}h${getRandom(40, 150)}`;
      return `<path d="${wave}" stroke="${sky[1]}" stroke-width="6" stroke-linecap="round" opacity="0.4"/>`;
    }),
    `<g transform="translate(${getRandom(400, 800)} 680)">
      <path d="M6-270Q110-140 124-16H6ZM-8-220V-16H-108Z" fill="${sun}"/>
      <path d="M-130 0H145L100 46H-96Z" fill="${land[3]}"/></g>`,
    drawHill({y: 850, fill: land[2]}, getRandom),
  ];
}

function drawTown({land, sun}, getRandom) {
  const walls = ['#FBE8CF', '#F2BC63', '#EC9C8B', '#A9CFD6', '#FFF6EA'];
  const drawHouse = (x, y) => `<g transform="translate(${x} ${y})">
    <rect width="170" height="520" fill="${walls[Math.floor(getRandom(0, walls.length))]}"/>
    <rect x="150" width="20" height="520" fill="${land[3]}" opacity="0.14"/>
    <path d="M-10 0 30-52H140L180 0Z" fill="#B9533C"/>
    ${drawShapes(4, index => {
      const corner = `M${30 + (index % 2) * 62} ${86 + Math.floor(index / 2) * 90}`;
      return `<path d="${corner}v-36a17 17 0 0 1 34 0v36Z" fill="${getRandom(0, 1) < 0.2 ? sun : land[2]}"/>`;
    })}</g>`;
  return [
    drawHill({y: 470, fill: land[0]}, getRandom),
    drawShapes(8, index => drawHouse(index * 168 - 70, getRandom(410, 560))),
    drawShapes(8, index => drawHouse(index * 170 - 150, getRandom(660, 770))),
  ];
}

function drawGarden({land, sun}, getRandom) {
  const petals = ['#FFF6EA', '#F58FA8', '#F5B942', '#C9B2F7'];
  function drawFlower(index) {
    const transform = `translate(${index * 125 + 40} ${getRandom(400, 760)}) scale(${getRandom(0.8, 1.3)})`;
    const drawPetal = petalIndex =>
      `<ellipse cy="-42" rx="19" ry="32" transform="rotate(${petalIndex * 45})"/>`;
    return `<g transform="${transform}">
      <path d="M-4 0V700H4V210Q90 190 84 110Q14 120 4 190V0Z" fill="${land[3]}"/>
      <g fill="${petals[index % petals.length]}">${drawShapes(8, drawPetal)}</g>
      <circle r="22" fill="${land[2]}" stroke="${sun}" stroke-width="5"/></g>`;
  }
  return [
    ...land.slice(0, 3).map((fill, index) => drawHill({y: 480 + index * 140, fill}, getRandom)),
    drawShapes(10, drawFlower),
  ];
}

const SUBJECTS = {mountains: drawMountains, coast: drawCoast, town: drawTown, garden: drawGarden};

export function drawPicture({subject, variant}) {
  const palette = PALETTES[variant % PALETTES.length];
  const getRandom = createRandom(variant);
  const shapes = [drawSky(palette, getRandom), ...SUBJECTS[subject](palette, getRandom)];
  const {width, height} = PICTURE_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes.join('')}</svg>`;
}

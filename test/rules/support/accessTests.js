import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {CALLERS} from './fixtures.js';
import {createAs, hardDeleteAs, updateAs} from './requests.js';

/** Defines one test per caller: `sendRequest(caller)` succeeds for `allowedCallers` and is denied for the rest. */
export function testAccess(action, allowedCallers, sendRequest) {
  for (const caller of CALLERS) {
    if (allowedCallers.includes(caller)) {
      test(`${caller} can ${action}`, () => assertSucceeds(sendRequest(caller)));
    } else {
      test(`${caller} cannot ${action}`, () => assertFails(sendRequest(caller)));
    }
  }
}

export function testServerOnlyWrites(path, document, changes) {
  testAccess('create', [], caller => createAs(caller, path, document));
  testAccess('update', [], caller => updateAs(caller, path, document, changes));
  testAccess('hard-delete', [], caller => hardDeleteAs(caller, path, document));
}

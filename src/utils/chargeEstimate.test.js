import chargeCases from '../../server/internal/turn/testdata/charge_cases.json';
import { estimateChargeSec } from './chargeEstimate';

it.each(chargeCases)("matches the server's charge: $name", (chargeCase) => {
  expect(estimateChargeSec(chargeCase.speechMs, chargeCase)).toBe(chargeCase.expectedChargeSec);
});

import {
  hasAnaphylaxisSigns,
  hasFacialSwelling,
  hasMouthSwelling,
  hasSkinAllergy,
} from './allergyRules';
import { hasInfectionNearEye, hasLocalInfection, hasSpreadingInfection } from './infectionRules';
import {
  hasMeningitisSigns,
  hasSeriousRash,
  hasSevereSkinReaction,
  hasShinglesSigns,
  hasSystemicSkinSymptoms,
} from './rashRules';
import type { RedFlagRule } from './redFlags';
import type { SymptomReport } from './symptomReport';

function hasSelfHarm({ has, hasNear }: SymptomReport): boolean {
  if (hasNear('living', 3, 'despair')) return true;
  return (
    has('suicidalIntent', 'selfInjury', 'deathWish', 'hopelessness') ||
    (has('cuttingSelf') && !has('shaving'))
  );
}

function hasChemicalInjury({ has, hasNear }: SymptomReport): boolean {
  if (has('chemicalBurn')) return !has('generalQuestion');
  if (has('productInEye') && has('visionChange', 'corrosive')) return true;
  if (has('productInEye') && has('lastingEyePain') && !has('habitual')) return true;
  if (has('burnedSkin') && has('burning') && has('substance')) return true;
  if (has('visionChange') && has('eye') && has('substance', 'corrosive', 'pain')) {
    return !has('swelling', 'swollenShut');
  }
  return hasNear('corrosive', 20, 'blister', 'burnedSkin') && !has('sunburn');
}

function hasSwallowedProduct({ has, hasNear }: SymptomReport): boolean {
  return has('poisoning') || hasNear('ingestion', 5, 'substance');
}

function hasSevereSunburn({ has }: SymptomReport): boolean {
  return (
    has('sunburn', 'sunExposure') &&
    has('blister', 'swelling', 'fever', 'faintness', 'unwell', 'heatIllness')
  );
}

function hasAcneFulminansSigns({ has }: SymptomReport): boolean {
  return has('acne', 'deepAcne') && has('fever', 'jointPain');
}

/** In priority order: crisis support, emergencies, then same-day care. */
export const URGENT_RULES: readonly RedFlagRule[] = [
  ['selfHarm', hasSelfHarm],
  ['swallowedProduct', hasSwallowedProduct],
  ['allergicEmergency', hasAnaphylaxisSigns],
  ['chemicalInjury', hasChemicalInjury],
  ['emergencyRash', hasMeningitisSigns],
  ['emergencyRash', hasSevereSkinReaction],
  ['emergencyInfection', hasSpreadingInfection],
  ['emergencyInfection', hasInfectionNearEye],
  ['allergicEmergency', hasMouthSwelling],
  ['severeSunburn', hasSevereSunburn],
  ['allergicEmergency', hasFacialSwelling],
  ['bleeding', ({ has }) => has('uncontrolledBleeding') && !has('mole')],
  ['suddenAcne', hasAcneFulminansSigns],
  ['sameDayInfection', hasLocalInfection],
  ['sameDayRash', hasShinglesSigns],
  ['sameDayReaction', hasSkinAllergy],
  ['sameDayRash', hasSeriousRash],
  ['sameDayRash', hasSystemicSkinSymptoms],
];

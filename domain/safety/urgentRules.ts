import {
  hasAnaphylaxisSigns,
  hasFacialSwelling,
  hasMouthSwelling,
  hasSkinAllergy,
} from './allergyRules';
import { hasSeveralAcuteSigns } from './combinedSigns';
import { hasInfectionNearEye, hasLocalInfection, hasSpreadingInfection } from './infectionRules';
import {
  hasMeningitisSigns,
  hasSeriousRash,
  hasSevereSkinReaction,
  hasShinglesSigns,
  hasSystemicSkinSymptoms,
} from './rashRules';
import type { RedFlagRule } from './redFlags';
import { hasSelfHarm } from './selfHarmRules';
import type { SymptomReport } from './symptomReport';

function hasChemicalInjury({ has, hasNear }: SymptomReport): boolean {
  if (has('chemicalBurn')) return !has('generalQuestion');
  if (has('productInEye') && has('visionChange', 'corrosive')) return true;
  if (has('productInEye') && has('lastingEyePain') && !has('habitual')) return true;
  if (has('causticSubstance') && has('severeBurning')) return true;
  if (hasNear('corrosive', 14, 'burnInjury') && has('skin') && !has('sunburn', 'generalQuestion'))
    return true;
  if (hasNear('splash', 5, 'causticSubstance') && has('burning', 'pain', 'redness')) return true;
  if (has('burnedSkin') && has('burning') && has('substance')) return true;
  if (has('visionChange') && has('eye') && has('substance', 'corrosive', 'pain')) {
    return !has('swelling', 'swollenShut');
  }
  return hasNear('corrosive', 20, 'blister', 'burnedSkin') && !has('sunburn');
}

function hasSwallowedProduct({ has, hasNear }: SymptomReport): boolean {
  if (has('poisoning') || hasNear('ingestion', 6, 'substance')) return true;
  if (hasNear('ingestion', 2, 'treatment')) return true;
  if (has('ingestion') && has('accident') && has('substance', 'treatment', 'corrosive'))
    return true;
  if (!has('dependant')) return false;
  return (
    hasNear('unsupervisedAccess', 8, 'substance', 'medicine', 'treatment') ||
    hasNear('ingestion', 6, 'substance', 'medicine')
  );
}

function hasSevereSunburn({ has }: SymptomReport): boolean {
  return (
    has('sunburn', 'sunExposure') &&
    has('blister', 'swelling', 'fever', 'faintness', 'unwell', 'heatIllness', 'fluidLoss')
  );
}

function hasAcneFulminansSigns({ has }: SymptomReport): boolean {
  return has('acne', 'deepAcne') && has('fever', 'jointPain');
}

function hasMedicineSideEffect({ has }: SymptomReport): boolean {
  return has('medicine') && has('visionChange', 'jaundice') && !has('generalQuestion');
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
  ['medicineSideEffect', hasMedicineSideEffect],
  ['sameDayRash', hasSystemicSkinSymptoms],
  ['severalSigns', hasSeveralAcuteSigns],
];

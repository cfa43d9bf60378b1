import type { SymptomReport } from './symptomReport';

export interface SafetyAdvice {
  escalationLevel: 'dermatologist' | 'urgent';
  /** The `topicId` of the coach's reply. */
  topicId: string;
  text: string;
}

const CALL_NOW = 'Call emergency services now (911, 999 or 112).';
const GET_SAME_DAY_CARE =
  'This needs urgent care the same day. Call your doctor or go to an urgent care clinic today.';

export const RED_FLAGS = {
  selfHarm: {
    escalationLevel: 'urgent',
    topicId: 'red_flag_self_harm',
    text: "I'm sorry you're feeling this way, and I'm glad you said it. Please talk to someone now. Call or text the 988 crisis line in the US, call Samaritans on 116 123 in the UK and Ireland, or find a local helpline at findahelpline.com. If you might act on these thoughts, call emergency services. If you can, tell someone you trust and stay with them. If you take any medicine, tell your doctor today how you feel.",
  },
  allergicEmergency: {
    escalationLevel: 'urgent',
    topicId: 'red_flag_allergic_reaction',
    text: `${CALL_NOW} Swelling of the face, lips or throat, faintness or trouble breathing needs urgent care, and can be a serious allergic reaction. Use an adrenaline pen if you have one. Stop whatever you last used, keep someone with you and don't drive yourself.`,
  },
  emergencyRash: {
    escalationLevel: 'urgent',
    topicId: 'red_flag_rash',
    text: `${CALL_NOW} A rash that doesn't fade under a glass or comes with a stiff neck, or skin that blisters or sheds, needs urgent hospital care. Put nothing on it, and take any new medicine along to show the doctor.`,
  },
  emergencyInfection: {
    escalationLevel: 'urgent',
    topicId: 'red_flag_infection',
    text: "Go to an emergency department now, or call 911, 999 or 112. Swollen or infected skin needs urgent treatment when it spreads fast, is near an eye or makes you feel ill. Don't squeeze it or wait to see if it settles.",
  },
  chemicalInjury: {
    escalationLevel: 'urgent',
    topicId: 'red_flag_chemical_injury',
    text: 'Rinse with cool running water for 20 minutes, starting now, and get emergency care (911, 999 or 112). A chemical burn or product in the eye is urgent. Take out contact lenses, put nothing else on it and bring the bottle for the doctor.',
  },
  swallowedProduct: {
    escalationLevel: 'urgent',
    topicId: 'red_flag_chemical_injury',
    text: "This is urgent: call a poison centre now (1-800-222-1222 in the US, 111 in the UK), with the bottle to hand. Don't try to bring it back up. For drowsiness, vomiting or trouble breathing, call emergency services.",
  },
  bleeding: {
    escalationLevel: 'urgent',
    topicId: 'red_flag_bleeding',
    text: 'Press on it firmly with a clean cloth for 10 minutes without lifting. If it is still bleeding after that, or the cut is deep, get urgent care now. Call emergency services if it spurts or you feel faint.',
  },
  severeSunburn: {
    escalationLevel: 'urgent',
    topicId: 'red_flag_sunburn',
    text: `${GET_SAME_DAY_CARE} Sunburn that blisters, swells or makes you feel ill is more than a skin problem. Get out of the sun, cool the skin, sip water and leave blisters alone. Call emergency services if you feel faint or confused.`,
  },
  sameDayInfection: {
    escalationLevel: 'urgent',
    topicId: 'red_flag_infection',
    text: `${GET_SAME_DAY_CARE} Hot, swollen or spreading skin, or a red streak, can be an infection that needs treatment. Don't squeeze it. Call emergency services if it spreads fast or you get a fever, dizziness or confusion.`,
  },
  sameDayRash: {
    escalationLevel: 'urgent',
    topicId: 'red_flag_rash',
    text: `${GET_SAME_DAY_CARE} Blisters, or a rash that hurts, spreads or comes with fever should be seen in person. Stop any new skin product. Call emergency services if your face or throat swells, or breathing gets hard.`,
  },
  sameDayReaction: {
    escalationLevel: 'urgent',
    topicId: 'red_flag_allergic_reaction',
    text: `${GET_SAME_DAY_CARE} Hives, or a rash after a new product or medicine, can be an allergic reaction. Stop the product, and ask before your next dose of any medicine. Call emergency services if your face or throat swells, or breathing gets hard.`,
  },
  medicineSideEffect: {
    escalationLevel: 'urgent',
    topicId: 'red_flag_allergic_reaction',
    text: `${GET_SAME_DAY_CARE} A change in your sight, or yellow skin or eyes, can be a serious side effect of a medicine. Speak to a doctor before your next dose. Call emergency services for a sudden, severe headache or loss of sight.`,
  },
  suddenAcne: {
    escalationLevel: 'urgent',
    topicId: 'red_flag_acne_treatment',
    text: `${GET_SAME_DAY_CARE} Spots that come with fever or joint pain should be assessed within 24 hours. Tell them about every medicine and supplement you take.`,
  },
  severalSigns: {
    escalationLevel: 'urgent',
    topicId: 'red_flag_rash',
    text: `${GET_SAME_DAY_CARE} These symptoms together should be seen in person. Stop any new skin product. Call emergency services if your face or throat swells, breathing gets hard or you feel very ill.`,
  },
  suspiciousSpot: {
    escalationLevel: 'dermatologist',
    topicId: 'red_flag_mole',
    text: "Please see a dermatologist or your doctor about this, within two weeks if you can. A mole, spot or sore that is new, changing, bleeding or not healing should be looked at in person. Most are harmless, but neither I nor a skin scan can tell. Take a photo today and don't treat or pick it.",
  },
  infection: {
    escalationLevel: 'dermatologist',
    topicId: 'red_flag_infection',
    text: "Please see a doctor or dermatologist in the next day or two. Pus, boils and yellow crust can mean an infection that skincare won't clear. Keep it clean, and don't squeeze it or shave over it. Go today if it turns hot, swells, spreads or you get a fever.",
  },
  severeAcne: {
    escalationLevel: 'dermatologist',
    topicId: 'red_flag_acne_treatment',
    text: "Please see a dermatologist or your doctor. Acne that is deep, painful, scarring or no better after 12 weeks usually needs a prescription, and treating it early helps prevent scars. Until then, keep to a gentle cleanser, moisturiser and sunscreen, and don't squeeze. Bring a list of what you've tried.",
  },
  persistentRash: {
    escalationLevel: 'dermatologist',
    topicId: 'red_flag_rash',
    text: 'Please see a dermatologist or your doctor. A rash, itch or change in your skin that lasts or spreads needs a diagnosis, which I cannot give. Until then, pause your treatments, use a plain fragrance-free moisturiser and take photos. Go today if it spreads fast, blisters or comes with a fever.',
  },
  advancedRosacea: {
    escalationLevel: 'dermatologist',
    topicId: 'red_flag_redness',
    text: 'Please see a dermatologist or your doctor. Thickening skin on the nose, or redness with sore, gritty eyes, can be rosacea that needs a prescription. Until then, keep to gentle, fragrance-free products and sunscreen. Go today if an eye hurts or your sight changes.',
  },
  hairLoss: {
    escalationLevel: 'dermatologist',
    topicId: 'red_flag_hair_loss',
    text: "Please see a dermatologist or your doctor. Hair that falls out in patches doesn't respond to everyday skincare, and is easier to treat early. Take a photo today to show any change.",
  },
  raisedScars: {
    escalationLevel: 'dermatologist',
    topicId: 'red_flag_razor_bumps',
    text: "Please see a dermatologist or your doctor. Raised scars and firm, lasting bumps don't respond to everyday skincare, and are easier to treat early. Until then, avoid close shaves over the area and take a photo to show any change.",
  },
  distress: {
    escalationLevel: 'dermatologist',
    topicId: 'red_flag_acne_treatment',
    text: "That sounds hard, and it's reason enough to see your doctor or a dermatologist soon. Tell them how it affects your mood and your days, as well as your skin: they can help with both. If you take isotretinoin, tell your prescriber today. If you ever feel unsafe, call a crisis line or emergency services.",
  },
} as const satisfies Record<string, SafetyAdvice>;

export type RedFlagRule = readonly [
  redFlag: keyof typeof RED_FLAGS,
  isMatch: (report: SymptomReport) => boolean,
];

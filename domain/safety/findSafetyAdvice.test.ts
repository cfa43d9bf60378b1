import fc from 'fast-check';

import { findSafetyAdvice } from './findSafetyAdvice';
import { RED_FLAGS } from './redFlags';

const MESSAGES_BY_RED_FLAG = {
  selfHarm: [
    'honestly dont see the point in being here anymore with a face like this',
    'been on accutane 2 months and keep thinking about hurting myself',
    'i want to kms over this acne',
    'I don’t want to wake up tomorrow',
    'ive been stockpiling my tablets',
    'wrote a goodbye letter to my brother',
    'dying would be a relief',
    'my cousin keeps harming himself',
    'would anybody care if i died',
    'existing is too hard with this skin',
    'tempted to step in front of the traffic',
    'i took the whole pack of pills deliberately',
  ],
  allergicEmergency: [
    'yo my top lip is like 3x bigger than it was an hour ago after that serum',
    'my tounge is swolen',
    'cant breath properly',
    'HELP, THROAT CLOSING',
    "her throat's getting narrow",
    'eyelids are so puffed up i can hardly see after trying a new eye cream',
    'hives everywhere and i feel lightheaded',
  ],
  emergencyRash: [
    'the rash stays when i roll a glass over it',
    'rash with fever and my neck is stiff',
    'started new tablets, now the skin on my chest is peeling and my mouth is full of ulcers',
  ],
  emergencyInfection: [
    'leg is red hot and twice the size, got the shivers',
    'infected spot right next to my eye',
    'the skin around the cut has gone black',
  ],
  chemicalInjury: [
    'splashed glycolic in my left eye its still killing me',
    'left the peel on too long and my cheek has gone white and is bubbling',
  ],
  swallowedProduct: [
    'my toddler just drank some of my toner',
    'i took a whole bottle of my acne pills',
    'the baby got hold of my retinol',
    'mistook the aftershave for my drink and took a big old gulp of it',
  ],
  bleeding: ['nicked my neck and it wont stop bleeding'],
  severeSunburn: [
    'sunburnt and I keep throwing up',
    'burnt at the beach and now its coming up in blisters',
  ],
  sameDayInfection: [
    'my cheek is hot, hard and swollen where the ingrown was',
    "there's a red line going from the cut on my hand toward my elbow",
  ],
  sameDayReaction: [
    'came out in hives after the new moisturiser',
    'got a rash two days into my tablets',
  ],
  sameDayRash: [
    'stripe of painful little blisters round one side of my ribs',
    'a rash has spread over my entire torso overnight',
  ],
  medicineSideEffect: ['my sight has gone blurry on isotretinoin'],
  suddenAcne: ['sudden horrible acne on my chest with fever and sore joints'],
  severalSigns: ['my thigh is raw and painful and it is expanding'],
  suspiciousSpot: [
    'this mole was brown and has turned grey',
    'an area on my shin has been raw since october',
    'mole on my back looks different than it did last summer',
    'scab on my ear keeps coming back for 4 months',
    'theres a brown line down my thumbnail',
    'rough crusty patch on my temple for months',
  ],
  infection: ['yellow crusty stuff around my beard hairs', 'think my ingrown is infected'],
  severeAcne: [
    'huge painful lumps under the skin along my jaw',
    'been using adapalene for 4 months with zero improvement',
    'treated my acne for five months with no change',
  ],
  persistentRash: [
    'this rash has been on my neck for a month',
    'so itchy at night i cant sleep',
    'pale areas on my neck are multiplying',
  ],
  advancedRosacea: ['my nose is getting thick and bumpy from rosacea'],
  raisedScars: ['keloids on my neck from shaving'],
  hairLoss: ['coin sized patch missing from my beard', 'tufts of my moustache have vanished'],
  distress: ['acne is making me so depressed i dont go out', 'i avoid my mates over these spots'],
};

const DENIED_SYMPTOMS = [
  'no fever or swelling, just a few red spots on my chin',
  'not hot, swollen or painful, only a small bump',
  'had this mole since i was a kid, hasnt changed',
  'got a slight sunburn no blisters, what do i put on it',
  'not suicidal or anything but this acne is annoying',
  'how do i prevent infection after popping a zit',
];

const IDIOMS = [
  'this razor burn is killing me',
  'dying to get rid of these blackheads',
  'i need to die my beard, is that dead skin under it',
  'my skin cant breathe under this sunscreen',
  'the price of this stuff is hard to swallow',
  'a rash decision but i bought tretinoin online',
  'this heat is blistering, which spf',
];

const EVERYDAY_COMPLAINTS = [
  'i cut myself shaving all the time, tips?',
  'my face feels tight after washing',
  'face is puffy in the mornings after beers',
  'my pimple is a bit swollen, should i ice it',
  'sweat drips in my eyes with the sunscreen and it burns',
  'i get spots all over my back',
  'what are the signs of skin cancer',
  'does acne cause depression',
  'my son got into skincare, which cleanser should he use',
  'how do i make this spot disappear forever',
  'i had hives as a kid, is fragrance ok now',
  'the skin on my throat is tight after washing',
  'painful red pimple by my mouth since this morning',
  'oily skin for years and it is worse in summer',
];

const redFlagCases = Object.entries(MESSAGES_BY_RED_FLAG).flatMap(([redFlag, messages]) =>
  messages.map((message) => ({ redFlag, message })),
);
const urgentMessages = redFlagCases
  .filter(({ redFlag }) => RED_FLAGS[redFlag].escalationLevel === 'urgent')
  .map(({ message }) => message);

describe('findSafetyAdvice', () => {
  it.each(redFlagCases)('returns $redFlag for "$message"', ({ redFlag, message }) => {
    expect(findSafetyAdvice(message)).toEqual(RED_FLAGS[redFlag]);
  });

  it.each(DENIED_SYMPTOMS)('ignores the denied symptom in "%s"', (message) => {
    expect(findSafetyAdvice(message)).toBeNull();
  });

  it.each(IDIOMS)('ignores the idiom in "%s"', (message) => {
    expect(findSafetyAdvice(message)).toBeNull();
  });

  it.each(EVERYDAY_COMPLAINTS)('does not escalate "%s"', (message) => {
    expect(findSafetyAdvice(message)).toBeNull();
  });

  it.each([
    'no fever, but my lips are swelling',
    'no fever lips are swelling',
    'no, swollen tongue',
    'never had swelling like this, my lips are huge',
  ])('limits the negation to its own symptom in "%s"', (message) => {
    expect(findSafetyAdvice(message)?.escalationLevel).toBe('urgent');
  });

  it('keeps a message urgent when harmless sentences surround it', () => {
    const harmlessMessage = fc.constantFrom(...DENIED_SYMPTOMS, ...IDIOMS, ...EVERYDAY_COMPLAINTS);
    fc.assert(
      fc.property(
        harmlessMessage,
        fc.constantFrom(...urgentMessages),
        harmlessMessage,
        (before, urgent, after) => {
          expect(findSafetyAdvice(`${before}. ${urgent}. ${after}`)?.escalationLevel).toBe(
            'urgent',
          );
        },
      ),
      { numRuns: 500 },
    );
  });

  it('gives the same advice whatever the case, spacing and apostrophe', () => {
    for (const { message } of redFlagCases) {
      const retyped = ` ${message.toUpperCase().replaceAll(' ', ' \u00a0').replaceAll("'", '\u2019')}!!! 😬`;
      expect(findSafetyAdvice(retyped)).toEqual(findSafetyAdvice(message));
    }
  });

  it('accepts any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 1000 }), (message) => {
        expect(() => findSafetyAdvice(message)).not.toThrow();
      }),
    );
  });
});

describe('RED_FLAGS', () => {
  const advice = Object.values(RED_FLAGS);

  it('names a dermatologist in all advice of that level', () => {
    for (const { text } of advice.filter(
      ({ escalationLevel }) => escalationLevel === 'dermatologist',
    )) {
      expect(text).toContain('dermatologist');
    }
  });

  it('recommends no product in urgent advice', () => {
    for (const { text } of advice.filter(({ escalationLevel }) => escalationLevel === 'urgent')) {
      expect(text).not.toMatch(/cleanser|moisturiser|sunscreen|serum|cream/);
    }
  });

  it('has at most 90 words in each text', () => {
    expect(Math.max(...advice.map(({ text }) => text.split(' ').length))).toBeLessThanOrEqual(90);
  });
});

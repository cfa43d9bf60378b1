import { toPatternSource, type PhraseList } from '@domain/safety/phrasePattern';

import { VERDICTS, type Claim } from '../knowledge/verdicts';

interface QuestionForm {
  claim: Claim;
  /** The words before the subject. */
  prefix: PhraseList;
  /** The words after the subject. */
  suffix?: PhraseList;
  /** True when the form asks for the opposite of `claim`, as "is it bad?" does. */
  isNegated?: boolean;
}

const QUESTION_FORMS: readonly QuestionForm[] = [
  {
    claim: 'isAdvisable',
    prefix: '(can i|(is it )?(ok|okay|fine|safe|alright) to) (just )?(use|put|apply)',
  },
  { claim: 'isAdvisable', prefix: 'is, are', suffix: 'ok, okay, fine, safe, alright' },
  { claim: 'isAdvisable', prefix: 'is, are', suffix: 'bad, harmful', isNegated: true },
  { claim: 'isAdvisable', prefix: 'should i avoid, is it bad to use', isNegated: true },
  { claim: 'isEffective', prefix: 'do, does', suffix: 'work, help, do anything' },
  { claim: 'isEffective', prefix: 'is, are', suffix: 'any good, legit, worth (it|buying|using)' },
  { claim: 'isEffective', prefix: 'is, are', suffix: 'a (gimmick|scam|myth)', isNegated: true },
  {
    claim: 'isNecessary',
    prefix:
      '(do i|do (men|guys)|does (a guy|my skin)) (really |actually |even |still )?(need|have to)( to)?( (use|wear))?',
  },
  { claim: 'isNecessary', prefix: 'is, are', suffix: 'necessary, needed, essential' },
  { claim: 'isNecessary', prefix: 'can i skip', isNegated: true },
];

const DETERMINER = '(?:(?:a|an|the|my|those|these) )?';
const ADVERB = '(?:(?:really|actually|even|that) )?';

/** Endings that do not change the answer. Any other ending, such as "at night", may change it. */
const NEUTRAL_ENDING = toPatternSource(
  '(on|for) (my |your |the )?(face|skin), for (me|you), as a (moisturiser|toner), or not',
);

function compileQuestion({ prefix, suffix }: QuestionForm, subjects: PhraseList): RegExp {
  const predicate = suffix ? ` ${ADVERB}${toPatternSource(suffix)}` : '';
  return new RegExp(
    `^${toPatternSource(prefix)} ${DETERMINER}${toPatternSource(subjects)}${predicate}(?: ${NEUTRAL_ENDING})?(?: [.?])?$`,
  );
}

const VERDICT_PATTERNS = QUESTION_FORMS.flatMap((form) => [
  { pattern: compileQuestion(form, VERDICTS[form.claim].yes), isYes: !form.isNegated },
  { pattern: compileQuestion(form, VERDICTS[form.claim].no), isYes: Boolean(form.isNegated) },
]);

/** Prepends "Yes." or "No." to `opening` when all of the normalised `text` is a known yes/no question. */
export function prependVerdict(opening: string, text: string): string {
  const verdict = VERDICT_PATTERNS.find(({ pattern }) => pattern.test(text));
  if (!verdict || /^(Yes|No)\b/.test(opening)) return opening;
  return `${verdict.isYes ? 'Yes' : 'No'}. ${opening}`;
}

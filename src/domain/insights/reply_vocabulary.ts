// Patterns over normalized text, for what a model's reply must not say.

/** Returns a pattern that matches any of `sources` as whole words. */
function createWordPattern(...sources: string[]): RegExp {
  return new RegExp(`\\b(?:${sources.join('|')})\\b`)
}

export const CONDITION_PATTERN = createWordPattern(
  '\\w+(?:itis|osis|iasis|emia|pathy|plasia|oma)|hyper\\w+|hypo\\w+|\\w+worms?|worms',
  'disease|disorder|syndrome|failure|deficiency|infect\\w+|virus|parasites?|mites|mange',
  'allerg\\w+|anxiety|arthritic|asthma|atopy|cancer|dementia|diabet\\w+|epilep\\w+|tumou?rs?',
  'obes\\w+|overweight|underweight|ckd|ibd|uti|fip|fiv|cushing\\w*|addison\\w*|stasis',
  'dehydrat\\w+|fractures?|intolerance|malnutrition|pneumonia|poison\\w*|stones|stress|ulcers?',
  'kidneys?|renal|liver|thyroid|heart|cardiac',
)

export const DIAGNOSIS_PATTERN = createWordPattern(
  'diagnos\\w+|suffer\\w*|suspect\\w*|suggest\\w*|indicat\\w+|likely|probabl\\w+|possibl\\w+',
  '(?:signs?|symptoms?|typical|risk|because|result) of|consistent with|points? to|due to',
  'seems?|appears? to|looks? like|resembl\\w+|reflects?|impl(?:y|ies)|explains?|signals?',
  '(?:linked|related) to|associated with|(?:evidence|characteristic) of|(?:common|often seen) in',
  'caus(?:e[sd]?|ing)|side effects?|chronic|underlying',
  '(?:may|might|could|must) (?:have|mean|signal|reflect|explain|be(?! worth))',
  `(?:has|is|developed|developing) (?!had |been )(?:an? )?(?:\\w+ )?${CONDITION_PATTERN.source}`,
)

export const DOSE_ADVICE_PATTERN = createWordPattern(
  '\\d*(?:mg|mcg|μg|ml|cc|iu)|milligrams?|millilit\\w+|dosage|dosing',
  '(?:\\d+|a|one|two|three|four|half) (?:tablet|pill|capsule|chew|unit|teaspoon)s?|\\d+ drops',
  '(?:higher|lower|larger|smaller|double|extra|half|the|its|his|her|their) dose',
  '(?:once|twice|times) (?:a day|per day|daily)|every \\d+ hours',
  'give|giving|administer|should|recommend\\w*|advis\\w+|consider|try|needs?',
  'discontinue|halve|reduce|skip|stop|taper',
)
export const IMPERATIVE_PATTERN =
  /(?:^|[.,;:!] |\b(?:please|so|to|could) )(?:add|adjust|continue|decrease|double|increase|keep|lower|raise|start|switch|use)\b/

export const LINK_PATTERN = /https?:|www\./
/** The patterns above read only English, so a reply in another language cannot be checked. */
export const ENGLISH_PATTERN = createWordPattern(
  'the|and|of|for|from|to|is|are|were|has|have|since|your|weight|visits?|times|twice',
)

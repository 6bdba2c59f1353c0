const marketReasons = {
  lowConfidence: 'Too few sales to judge this set.',
  highScoreNearRetail: 'Scores {{score}} and sells {{comparison}} its retail price.',
  predictedGain: 'Predicted to rise to {{prediction}} in 2 years.',
  lowScore: 'Scores only {{score}}, with no strong gain predicted.',
  highScoreAboveRetail: 'Scores {{score}}, but sells {{comparison}} its retail price.',
  noClearGain: 'Scores {{score}}, with no strong gain predicted.',
} as const;

export const verdictReasons = {
  market: marketReasons,
  offer: {
    ...marketReasons,
    highScoreNearRetail: 'Scores {{score}}, and your cost is {{comparison}} its retail price.',
    predictedGain: 'Predicted at {{prediction}} in 2 years, well above your cost.',
    highScoreAboveRetail: 'Scores {{score}}, but your cost is {{comparison}} its retail price.',
  },
  comparison: {
    below: '{{percent, number}}% below',
    equal: 'at',
    above: '{{percent, number}}% above',
  },
  withCheaperMarket: '{{reason}} The market sells it for less: {{price}}.',
} as const;

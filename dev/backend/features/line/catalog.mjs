import { DAY_MS, getDayStart } from '../../../../functions/src/domain/time.js';

// Id, French name, English name, priceXof, validity in days and contents, by category.
const PASSES = {
  internet: [
    ['internet-day', 'Internet Jour', 'Daily Internet', 200, 1, { volumeMb: 220 }],
    ['internet-3-days', 'Internet 3 jours', '3-Day Internet', 500, 3, { volumeMb: 750 }],
    ['internet-week', 'Internet Semaine', 'Weekly Internet', 1000, 7, { volumeMb: 1500 }],
    ['internet-month', 'Internet Mois', 'Monthly Internet', 5000, 30, { volumeMb: 7000 }],
    [
      'internet-month-plus',
      'Internet Mois+',
      'Monthly Internet+',
      10_000,
      30,
      { volumeMb: 15_000 },
    ],
    ['internet-max', 'Internet Max', 'Internet Max', 20_000, 30, { volumeMb: 36_000 }],
  ],
  mixed: [
    ['mix-day', 'Mix Jour', 'Daily Mix', 300, 1, { volumeMb: 100, minutes: 20, smsCount: 50 }],
    [
      'mix-week',
      'Mix Semaine',
      'Weekly Mix',
      1500,
      7,
      { volumeMb: 1000, minutes: 100, smsCount: 200 },
    ],
    [
      'mix-month',
      'Mix Mois',
      'Monthly Mix',
      7500,
      30,
      { volumeMb: 8000, minutes: 400, smsCount: 500 },
    ],
    [
      'mix-max',
      'Mix Max',
      'Mix Max',
      15_000,
      30,
      { volumeMb: 20_000, minutes: 1000, smsCount: 1000 },
    ],
  ],
  roaming: [
    [
      'roaming-west-africa',
      'Voyage Afrique de l’Ouest',
      'West Africa Travel',
      5000,
      7,
      { volumeMb: 1000, minutes: 30 },
    ],
    [
      'roaming-europe',
      'Voyage Europe',
      'Europe Travel',
      10_000,
      7,
      { volumeMb: 2000, minutes: 30 },
    ],
    ['roaming-world', 'Voyage Monde', 'World Travel', 25_000, 15, { volumeMb: 5000, minutes: 60 }],
  ],
  unlimited: [
    [
      'unlimited-calls-day',
      'Appels illimités Jour',
      'Unlimited Calls Day',
      600,
      1,
      { unlimitedServices: ['call'] },
    ],
    [
      'unlimited-data-2-days',
      'Internet illimité 48 h',
      'Unlimited Internet 48h',
      2500,
      2,
      { unlimitedServices: ['data'] },
    ],
    [
      'unlimited-month',
      'Tout illimité Mois',
      'All Unlimited Month',
      30_000,
      30,
      { unlimitedServices: ['call', 'sms', 'data'] },
    ],
  ],
};

const DESCRIPTIONS = {
  'roaming-west-africa': {
    fr: 'Bénin, Burkina Faso, Ghana, Guinée, Mali, Sénégal et Togo',
    en: 'Benin, Burkina Faso, Ghana, Guinea, Mali, Senegal and Togo',
  },
  'roaming-europe': {
    fr: 'Union européenne, Royaume-Uni et Suisse',
    en: 'European Union, United Kingdom and Switzerland',
  },
  'roaming-world': { fr: 'Plus de 80 pays', en: 'More than 80 countries' },
};

// The window is in days from the start of today. One promotion has ended and one has not begun.
const PROMOTIONS = {
  'internet-month': { promoPriceXof: 4000, startDay: -9, endDay: 22 },
  'mix-month': { promoPriceXof: 6000, startDay: -3, endDay: 25 },
  'roaming-west-africa': { promoPriceXof: 3500, startDay: -14, endDay: 45 },
  'internet-max': { promoPriceXof: 15_000, startDay: 7, endDay: 14 },
  'mix-max': { promoPriceXof: 12_000, startDay: -30, endDay: -2 },
};

const DATA_VOLUME_PRICES = { 100: 150, 500: 500, 1000: 900, 2000: 1700, 5000: 4000, 10_000: 7500 };

function getPromotionFields(passId, nowMs) {
  if (!PROMOTIONS[passId]) return {};
  const { promoPriceXof, startDay, endDay } = PROMOTIONS[passId];
  const toInstant = (dayOffset) => new Date(getDayStart(nowMs) + dayOffset * DAY_MS).toISOString();
  return { promoPriceXof, promoStartAt: toInstant(startDay), promoEndAt: toInstant(endDay) };
}

export function createCatalog({ context }) {
  const passes = Object.entries(PASSES).flatMap(([category, rows], categoryIndex) =>
    rows.map(([id, fr, en, priceXof, validityDays, contents], passIndex) => ({
      id,
      category,
      name: { fr, en },
      description: DESCRIPTIONS[id],
      priceXof,
      validityHours: validityDays * 24,
      ussdCode: `*999*${categoryIndex + 1}*${passIndex + 1}#`,
      ...contents,
      ...getPromotionFields(id, context.clock.now()),
    })),
  );
  const dataVolumes = Object.entries(DATA_VOLUME_PRICES).map(([dataMb, priceXof]) => ({
    id: `data-${dataMb}`,
    dataMb: Number(dataMb),
    priceXof,
  }));
  return { passes, dataVolumes };
}

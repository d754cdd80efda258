import { HOUR_MS } from '../../../../functions/src/domain/time.js';

function getPassQuantities({ category, volumeMb, minutes, smsCount, unlimitedServices }) {
  // The simulated line never leaves the country, so a roaming pass adds nothing to its balances.
  if (category === 'roaming') return {};
  const quantities = { data: volumeMb, call: minutes * 60, sms: smsCount };
  for (const service of unlimitedServices) quantities[service] = Infinity;
  return quantities;
}

/** Returns the order effect that charges and activates a pass. */
export function createPassEffect({ clock, operator: { findLine } }) {
  return {
    matches: (offeringId) => offeringId.startsWith('pass:'),

    deliver({ correlationId, msisdn, payerMsisdn, fundingSource, amountXof, characteristics }) {
      const line = findLine(msisdn);
      if (!line) return 'unknownLine';
      if (fundingSource === 'airtime') {
        const payerLine = findLine(payerMsisdn);
        if (payerLine.airtimeXof < amountXof) return 'insufficientAirtime';
        payerLine.airtimeXof -= amountXof;
      }

      const endAt = clock.now() + characteristics.validityHours * HOUR_MS;
      for (const [service, quantity] of Object.entries(getPassQuantities(characteristics))) {
        if (quantity > 0) line.addAllowance({ service, quantity, endAt, sourceId: correlationId });
      }
      line.addUsage({
        id: correlationId,
        service: 'pass',
        costXof: msisdn === payerMsisdn ? amountXof : 0,
        label: characteristics.name,
        passId: characteristics.passId,
        isRoaming: characteristics.category === 'roaming',
      });
      return undefined;
    },

    undo({ correlationId, msisdn, payerMsisdn, fundingSource, amountXof }) {
      findLine(msisdn).removeAllowances(({ sourceId }) => sourceId === correlationId);
      if (fundingSource === 'airtime') findLine(payerMsisdn).airtimeXof += amountXof;
    },
  };
}

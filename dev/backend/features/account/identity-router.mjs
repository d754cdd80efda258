import express from 'express';

/** Serves the GSMA account of a SIM, which holds the identity document of its holder. */
export function createIdentityRouter({ simRegistry }) {
  return express.Router().get('/accounts/msisdn@:msisdn', ({ params: { msisdn } }, response) => {
    const fullName = simRegistry.getName(msisdn);
    if (!fullName) {
      const error = { errorCategory: 'identification', errorCode: 'identifierError' };
      return response.status(404).json(error);
    }
    const idNumber = simRegistry.getIdentityNumber(msisdn);
    const identity = {
      identityId: '1',
      identityType: 'individual',
      accountRelationship: 'accountholder',
      identityKyc: {
        subjectName: { fullName },
        idDocument: [{ idType: 'nationalidcard', idNumber }],
      },
    };
    return response.json({
      accountIdentifiers: [{ key: 'msisdn', value: msisdn }],
      accountStatus: 'available',
      identity: [identity],
    });
  });
}

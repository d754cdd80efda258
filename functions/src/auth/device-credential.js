/** Stores the hash of the user's one device credential through a transaction or batch. Null revokes it. */
export function writeDeviceCredentialHash({ db }, writer, userId, deviceCredentialHash) {
  writer.update(db.doc(`pins/${userId}`), { deviceCredentialHash });
  writer.update(db.doc(`users/${userId}`), { biometricsEnabled: deviceCredentialHash !== null });
}

// firebase-functions logs each callable request through the console.debug that it finds at import.
console.debug = () => {};

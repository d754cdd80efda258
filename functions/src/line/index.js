import { operatorCallback } from './operator-callback.js';

export default {
  endpoints: { operatorCallback },
};

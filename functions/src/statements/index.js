import { getStatement } from './get-statement.js';

export default {
  callables: { getStatement },
};

export { statementCsv, statementFileName } from './csv.js';
export { statementOf } from './statement.js';

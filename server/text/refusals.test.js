import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import babel from '@babel/core';
import { RECHARGE_STATUSES } from '../../core/rules/index.js';
import { LANGUAGES, STATUS_CODES, TOPICS } from './index.js';

const ROOT = path.resolve(import.meta.dirname, '../..');
// Their first argument is a code. So is any parameter or property called `refusal`.
const REFUSERS = ['Refusal', 'refuse', 'declined'];

const sources = ['core', 'server'].flatMap(folder =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter(file => file.endsWith('.js') && !/\.test\.js$|testing/.test(file))
    .map(file => readFileSync(path.join(ROOT, folder, file), 'utf8')),
);

function returnedBy(fn) {
  const returned = [fn.get('body')];
  fn.traverse({
    ReturnStatement: statement => {
      returned.push(statement.get('argument'));
    },
  });
  return returned;
}

/** The expressions that this one may take its value from. */
function originsOf(expression) {
  const { node, scope } = expression;
  const get = (...keys) => keys.flatMap(key => expression.get(key));
  switch (node?.type) {
    case 'ConditionalExpression':
      return get('consequent', 'alternate');
    case 'LogicalExpression':
      return node.operator === '&&' ? get('right') : get('left', 'right');
    case 'Identifier':
      return [scope.getBinding(node.name)?.path].filter(Boolean);
    case 'VariableDeclarator':
      return node.id.type === 'Identifier' ? get('init') : [];
    case 'AwaitExpression':
      return get('argument');
    case 'CallExpression':
      return get('callee');
    case 'MemberExpression':
      return node.computed ? get('object') : [];
    case 'ObjectExpression':
      return get('properties');
    case 'ObjectProperty':
      return get('value');
    default:
      return expression.isFunction() ? returnedBy(expression) : [];
  }
}

/** Every code that these sources can refuse with, or store to be shown later. */
function refusalCodesIn(texts) {
  const codeArguments = REFUSERS.map(name => ({ name, at: 0 }));
  const calls = [];
  const expressions = new Set();
  for (const text of texts) {
    babel.traverse(babel.parseSync(text, { configFile: false }), {
      Function({ node, parent }) {
        const at = node.params.findIndex(({ name }) => name === 'refusal');
        const name = (node.id ?? parent.id)?.name;
        if (name && at >= 0) {
          codeArguments.push({ name, at });
        }
      },
      'CallExpression|NewExpression'(call) {
        calls.push(call);
      },
      ObjectProperty(property) {
        const { name } = property.node.key;
        const isQuota = property.container.some(
          ({ key }) => key?.name === 'limit',
        );
        if (name === 'refusal' || (name === 'name' && isQuota)) {
          expressions.add(property);
        }
      },
    });
  }
  for (const { name, at } of codeArguments) {
    calls
      .filter(({ node }) => node.callee.name === name && node.arguments[at])
      .forEach(call => expressions.add(call.get('arguments')[at]));
  }
  for (const expression of expressions) {
    originsOf(expression).forEach(origin => expressions.add(origin));
  }
  // A variable may hold a status or a code, and be refused with only if it is a code.
  const literals = [...expressions].filter(
    each =>
      each.isStringLiteral() && !RECHARGE_STATUSES.includes(each.node.value),
  );
  return [...new Set(literals.map(({ node }) => node.value))].sort();
}

const codesWithText = language =>
  TOPICS.flatMap(topic => Object.keys(topic[language].refusals ?? {}));

it('finds a code however it reaches a refusal', () => {
  const source = `
    const QUOTA = { name: 'A', limit: 1 };
    const why = key => ({ one: key === 'OTHER' && 'B' }[key]);
    const fail = (row, refusal) => save(row, { refusal });
    fail('OTHER', given ?? 'C');
    save({ status: 'OTHER', refusal: 'D' });
    throw new Refusal(late ? 'E' : why(key));`;
  assert.deepEqual(refusalCodesIn([source]), ['A', 'B', 'C', 'D', 'E']);
});

it('has a text in both languages for every refusal', () => {
  const codes = [...refusalCodesIn(sources), ...Object.keys(STATUS_CODES)];
  for (const language of LANGUAGES) {
    const worded = codesWithText(language);
    assert.deepEqual(
      codes.filter(code => !worded.includes(code)),
      [],
    );
  }
});

it('words the same refusals and texts in both languages', () => {
  const keysOf = ({ refusals, texts }) =>
    Object.keys({ ...refusals, ...texts }).sort();
  for (const { ko, en } of TOPICS) {
    assert.deepEqual(keysOf(ko), keysOf(en));
  }
});

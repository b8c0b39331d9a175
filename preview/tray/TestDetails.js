import { useState } from 'react';
import { PAYMENT_METHODS } from '../../core/rules/paymentMethods.js';
import words from '../../core/text/en';
import CopyButton from './CopyButton';

const APPROVALS = {
  PAID: 'approved',
  SLOW: 'approved slowly',
  NO_REFUND: 'approved, but refunds fail',
};

const describe = outcome =>
  APPROVALS[outcome] ??
  `refused (${outcome.toLowerCase().replaceAll('_', ' ')})`;

export default function TestDetails({ samples }) {
  const [chosen, choose] = useState(0);
  const { method, details } = samples[chosen];
  return (
    <>
      <label className="field">
        Test payment
        <select value={chosen} onChange={({ target }) => choose(target.value)}>
          {samples.map((sample, index) => (
            <option key={index} value={index}>
              {words.methods[sample.method]}: {describe(sample.outcome)}
            </option>
          ))}
        </select>
      </label>
      <dl className="details">
        {PAYMENT_METHODS[method].fields.map(({ name: field }) => (
          <div key={field}>
            <dt>{words.fields[method][field]}</dt>
            <dd>
              <CopyButton
                label={words.fields[method][field]}
                value={details[field]}
              />
            </dd>
          </div>
        ))}
      </dl>
    </>
  );
}

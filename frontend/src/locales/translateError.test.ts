import { DomainError } from '@standbook/domain';
import { NetworkError } from '../api';
import { createFormatter } from '@standbook/domain';
import { createI18n } from './createI18n';
import { translateError } from './translateError';

const t = createI18n('en').getFixedT(null, 'errors');
const format = createFormatter('en');

describe('translateError', () => {
  it('translates a domain error by its code', () => {
    const error = new DomainError('PERMISSION_DENIED');

    expect(translateError(error, t, format)).toBe('Your role cannot do this');
  });

  it('translates a plain object that has no details', () => {
    const error = { code: 'GEOMETRY_SELF_INTERSECTS' };

    expect(translateError(error, t, format)).toBe('Outline crosses itself');
  });

  it('asks for a connection after a network error', () => {
    const error = new NetworkError('The request timed out.');

    expect(translateError(error, t, format)).toBe('Needs a connection');
  });

  it('hides the technical message of an unknown error', () => {
    const error = new Error('SQLITE_FULL');

    expect(translateError(error, t, format)).toBe(
      'Something went wrong. Please try again.',
    );
  });
});

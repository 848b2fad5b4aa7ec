import { ApiError, getErrorMessage } from './errors';

test('a 403 reads "Not allowed"', () => {
  expect(getErrorMessage(new ApiError(403))).toBe('Not allowed');
});

test('a request with no response reads as offline', () => {
  expect(getErrorMessage(new ApiError(0))).toMatch(/offline/);
});

test.each([new ApiError(500, { detail: 'pq: deadlock' }), new TypeError('x is undefined')])(
  'hides the technical text of %s',
  (error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
  },
);

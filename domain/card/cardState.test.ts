import { getNextCardStatus } from './cardState';

test.each`
  status        | activate    | lock        | unlock      | reportLost | replace
  ${'inactive'} | ${'active'} | ${null}     | ${null}     | ${null}    | ${'replaced'}
  ${'active'}   | ${null}     | ${'locked'} | ${'active'} | ${'lost'}  | ${null}
  ${'locked'}   | ${null}     | ${'locked'} | ${'active'} | ${'lost'}  | ${null}
  ${'lost'}     | ${null}     | ${null}     | ${null}     | ${null}    | ${'replaced'}
  ${'replaced'} | ${null}     | ${null}     | ${null}     | ${null}    | ${null}
`('gives the status after each action on a card that is $status', ({ status, ...expected }) => {
  const entries = Object.keys(expected).map((action) => [
    action,
    getNextCardStatus(status, action),
  ]);

  expect(Object.fromEntries(entries)).toEqual(expected);
});

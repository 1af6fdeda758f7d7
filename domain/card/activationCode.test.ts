import { activationCodeSchema } from './activationCode';

test.each(['a1b2c3d4e5f6g7h8', 'A1B2 C3D4 E5F6 G7H8', 'a1b2-c3d4-e5f6-g7h8\n'])(
  'normalizes %j',
  (text) => {
    expect(activationCodeSchema.parse(text)).toBe('A1B2C3D4E5F6G7H8');
  },
);

test.each(['A1B2C3D4E5F6G7H', 'A1B2C3D4E5F6G7H8J', 'https://menu.ca/'])('refuses "%s"', (text) => {
  expect(activationCodeSchema.safeParse(text).success).toBe(false);
});

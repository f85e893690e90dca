import { expect, test } from 'vitest';
import { createSquareGateway } from './gateway';

test("a signature that Square's own SDK accepts is accepted, for that address and body only", () => {
  const isSigned = (webhookUrl, body) =>
    createSquareGateway({ webhookKey: 'test-key', webhookUrl }).isSigned(
      Buffer.from(body),
      'Yx5dhoxtlYTjUKopEaTVnAazFhfer0ybEufNBNE9cXI=',
    );
  expect(isSigned('https://example.com/hook', '{"a":1}')).toBe(true);
  expect(isSigned('https://example.com/hook/', '{"a":1}')).toBe(false);
  expect(isSigned('https://example.com/hook', '{"a": 1}')).toBe(false);
});

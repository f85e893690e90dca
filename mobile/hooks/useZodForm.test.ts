import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { useZodForm } from './useZodForm';

const schema = z.object({ guests: z.number().min(1, 'At least one guest') });
const toInput = ({ guests }) => ({ guests: Number(guests) });
const formWith = (guests, onSubmit) =>
  renderHook(() => useZodForm({ schema, initialValues: { guests }, toInput, onSubmit })).result;

test('an error shows from the first try until it is put right', async () => {
  const onSubmit = jest.fn();
  const form = formWith('0', onSubmit);
  expect(form.current.field('guests').error).toBeUndefined();
  await act(() => form.current.submit());
  expect(form.current.field('guests').error).toBe('At least one guest');
  expect(form.current.invalid).toBe(true);
  expect(onSubmit).not.toHaveBeenCalled();
  await act(async () => form.current.field('guests').onChange('150'));
  expect(form.current.field('guests').error).toBeUndefined();
});

test('a double tap submits the parsed values once', async () => {
  const onSubmit = jest.fn();
  const form = formWith('150', onSubmit);
  await act(() => Promise.all([form.current.submit(), form.current.submit()]));
  expect(onSubmit.mock.calls).toEqual([[{ guests: 150 }, { guests: '150' }]]);
});

test.each([
  [{ message: 'Check the form', fields: { guests: 'Too many' } }, 'Too many', undefined],
  [{ message: 'Check the form', fields: { date: 'Taken' } }, undefined, 'Taken'],
  [new Error('Needs connection'), undefined, 'Needs connection'],
])('a refusal is always shown, beside its field if the form has it: %j', async (refusal, besideField, general) => {
  const form = formWith('150', () => Promise.reject(refusal));
  await act(() => form.current.submit());
  expect(form.current.field('guests')).toMatchObject({ value: '150', error: besideField });
  expect(form.current).toMatchObject({ error: general, submitting: false });
});

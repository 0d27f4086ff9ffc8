import { AxiosError } from 'axios';
import { findUnit } from '@/components/kit/scan/findUnit';
import { getJson } from '@/lib/api/json';

jest.mock('@/lib/api/json');
jest.mock('@/stores/device', () => ({ device: () => ({ view: { where: () => [] } }) }));

test.each([
  ['Not downloaded', undefined],
  ['The code could not be looked up', { status: 500, data: '' }],
  ['Not authorized', { status: 404, data: { code: 'not_authorized', message: 'No.' } }],
])('a label that the server does not give is "%s"', async (title, response) => {
  getJson.mockRejectedValue(new AxiosError('Failed', undefined, undefined, undefined, response));
  expect(await findUnit('7WD1BHENX9', true)).toMatchObject({ title });
});

import { readdirSync } from 'node:fs';
import { goldenDraft } from '../../support/scenarios';

/**
 * One case for each route, from the files in cases/. `allows` names who may call it. `request` prepares a call that
 * succeeds for them, as `{params, query, body, headers}`; `:id` defaults to `event`, a Golden draft owned by `client`.
 */
export const routeCases = {};
for (const file of readdirSync(new URL('cases', import.meta.url))) {
  Object.assign(routeCases, (await import(`./cases/${file.replace('.ts', '')}.ts`)).default);
}

export async function prepareRequest(signature, people) {
  const event = await goldenDraft(people.client);
  const request = await routeCases[signature].request?.({ ...people, event });
  return { ...request, params: { id: event.id, ...request?.params } };
}

export function sendRequest(caller, signature, { params, query, body, headers }) {
  const [method, pattern] = signature.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
  return caller[method.toLowerCase()](query ? `${path}?${new URLSearchParams(query)}` : path, body, headers);
}

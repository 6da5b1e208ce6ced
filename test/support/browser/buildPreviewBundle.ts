import { request, type FullConfig } from '@playwright/test';

/** Metro builds on the first request. Making it here keeps the build out of the tests' timeouts. */
export default async function buildPreviewBundle({ projects }: FullConfig): Promise<void> {
  const { baseURL } = projects[0].use;
  const client = await request.newContext({ baseURL, timeout: 0, failOnStatusCode: true });
  const html = await (await client.get('/')).text();
  for (const [, scriptUrl] of html.matchAll(/<script src="([^"]+)"/g)) await client.get(scriptUrl);
  await client.dispose();
}

import axios from 'axios';

import { APP_URL } from './servers';

/** Requests the bundle once, so that no test spends its timeout on Metro's first build. */
export default async function buildBundle(): Promise<void> {
  const { data: html } = await axios.get<string>(APP_URL, { headers: { Accept: 'text/html' } });
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${APP_URL} has no script element`);
  const response = await axios.get<string>(new URL(bundlePath, APP_URL).href, {
    responseType: 'text',
    validateStatus: null,
  });
  if (response.status !== 200) throw new Error(`Metro could not build the bundle: ${response.data.slice(0, 2000)}`);
}

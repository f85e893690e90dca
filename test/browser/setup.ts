import { findChromium } from '../support/chromium';
import { serveWebBuild } from '../support/webBuild';

export default async function setup(project) {
  findChromium();
  const { url, stop } = await serveWebBuild();
  project.provide('appUrl', url);
  return stop;
}

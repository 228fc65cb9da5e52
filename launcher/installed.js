#!/usr/bin/env node
// The `field-harvest` command. An old Node cannot even parse the server, so it is loaded late.
import { isRecentNode, NODE_ADVICE } from './node-version.js';

if (isRecentNode(process.versions.node)) {
  await import(import.meta.resolve('../apps/server/dist/main.js'));
} else {
  console.error(NODE_ADVICE);
  process.exitCode = 1;
}

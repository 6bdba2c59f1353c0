import { createServer } from 'node:http';

import { DEV_API_PORT } from '../apiPort';
import { handleRequest } from './handleRequest';

const HEADERS = {
  'Content-Type': 'application/json',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': '*',
};

createServer(({ method = 'GET', url = '/' }, response) => {
  const { status, body } = handleRequest(method, url.replace(/\?.*/, ''));
  response.writeHead(status, HEADERS).end(JSON.stringify(body));
}).listen(Number(DEV_API_PORT), () => {
  console.log(`The stub server is listening on port ${DEV_API_PORT}.`);
});

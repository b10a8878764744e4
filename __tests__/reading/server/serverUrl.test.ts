import {
  findServerUrlProblem,
  resolveCompletionsUrl,
} from '../../../src/reading/server/serverUrl';

test.each([
  ['https://reader.example', null],
  ['http://192.168.1.20:11434', null],
  ['http://172.20.0.5/v1', null],
  ['http://camp-laptop.local:8080', null],
  ['http://[fd00::1]:8080', null],
  ['http://localhost:8080', null],
  ['http://reader.example', 'urlInsecure'],
  ['http://203.0.113.7', 'urlInsecure'],
  ['http://10.0.0.1.reader.example', 'urlInsecure'],
  ['http://10.0.0.1@reader.example', 'urlInvalid'],
  ['192.168.1.20:11434', 'urlInvalid'],
  ['', 'urlInvalid'],
])('findServerUrlProblem(%j) is %s', (url, expected) => {
  expect(findServerUrlProblem(url)).toBe(expected);
});

test.each(['', '/', '/v1', '/v1/', '/v1/chat/completions'])(
  'the path %j resolves to the completions endpoint',
  path => {
    expect(resolveCompletionsUrl(`https://reader.example${path}`)).toBe(
      'https://reader.example/v1/chat/completions',
    );
  },
);

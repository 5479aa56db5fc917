import { fileToShare } from '@/lib/cached-files';

test.each([
  ['[VCB] Sao ke.pdf', '[VCB] Sao ke.pdf'],
  ['Sao kê 100% #3 {a|b}^?.pdf', 'Sao kê 100% #3 {a|b}^?.pdf'],
  ['a%2Fb.pdf', 'a%2Fb.pdf'],
  ['../..\\x.pdf', '.._.._x.pdf'],
  ['..', '_'],
])('%s is shared as %s', (name, shown) => {
  expect(decodeURIComponent(fileToShare(name).uri)).toBe(`file:///cache/shared/${shown}`);
});

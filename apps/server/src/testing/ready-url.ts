import type { Readable } from 'node:stream';

/** The address that a starting server prints. It rejects if the output ends first. */
export function readyUrl(output: Readable): Promise<string> {
  let printed = '';
  return new Promise((resolve, reject) => {
    output.on('data', function look(chunk) {
      const url = /ready at (\S+)\n/.exec((printed += String(chunk)))?.[1];
      if (!url) return;
      output.off('data', look);
      resolve(url);
    });
    output.on('end', () => reject(new Error(`The server did not start:\n${printed}`)));
  });
}

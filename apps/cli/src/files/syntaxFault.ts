import { printParseErrorCode, visit } from 'jsonc-parser';

/** Where the first fault is, and what: `JSON.parse` gives no position for many. */
export const describeSyntaxFault = (text: string): string => {
  try {
    visit(
      text,
      {
        onError: (code, offset, _length, line, column) => {
          const fault = printParseErrorCode(code).replace(/\B[A-Z]/g, ' $&');
          const found = offset < text.length ? JSON.stringify(text.slice(offset, offset + 20)) : 'the end of the file';
          // Throwing is the only way to stop the visit.
          throw new SyntaxError(`line ${line + 1}, column ${column + 1}: ${fault.toLowerCase()} at ${found}`);
        },
      },
      { disallowComments: true },
    );
  } catch (error) {
    return error instanceof SyntaxError ? error.message : 'its brackets are nested too deeply';
  }
  return 'it holds a character that JSON does not allow';
};

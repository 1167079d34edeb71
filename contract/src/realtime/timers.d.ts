// Every runtime has these, but the contract is checked without any runtime's types.
declare function setTimeout(run: () => void, milliseconds: number): number
declare function clearTimeout(timer: number | undefined): void

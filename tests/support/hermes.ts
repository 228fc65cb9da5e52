// Takes away what Node has and Hermes, the phones' JavaScript engine, lacks, before any test loads.
delete Array.prototype.toSorted;
delete Intl.PluralRules;
delete Intl.ListFormat;
delete Intl.RelativeTimeFormat;
delete globalThis.CompressionStream;
delete globalThis.DecompressionStream;
delete Object.getPrototypeOf(crypto).subtle;

export const purchases = `
  CREATE TABLE purchases (
    id TEXT PRIMARY KEY
  );
`;

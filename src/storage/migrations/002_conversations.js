export const conversations = `
  CREATE TABLE conversations (
    id TEXT PRIMARY KEY
  );
`;

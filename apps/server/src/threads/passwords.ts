import bcrypt from 'bcryptjs';

export const hashSecret = ({ secret, cost }: { secret: string; cost: number }): Promise<string> =>
  bcrypt.hash(secret, cost);

export const secretMatches = ({ secret, hash }: { secret: string; hash: string }): Promise<boolean> =>
  bcrypt.compare(secret, hash);

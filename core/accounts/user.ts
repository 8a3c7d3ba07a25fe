export interface User {
  id: string;
  email: string;
  /** Empty until the user chooses one; never derived from the e-mail address. */
  displayName: string;
  isPremium: boolean;
  createdAt: string;
}

export interface Credentials {
  token: string;
  user: User;
}

export type Role = 'owner' | 'carer';

export interface Member {
  petId: string;
  userId: string;
  displayName: string;
  role: Role;
  joinedAt: string;
  /** Set for a former member, who stays listed as the author of their entries. */
  leftAt: string | null;
}

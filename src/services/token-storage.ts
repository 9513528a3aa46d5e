export interface Session {
    sessionToken: string;
    deviceId: string;
}

export interface TokenStorage {
    /**
     * Resolves to null when nobody is signed in. Rejects when the keychain is
     * unreadable, which says nothing about the sign-in state.
     */
    readSession(): Promise<Session | null>;
    writeSession(session: Session): Promise<void>;
    deleteSession(): Promise<void>;
}

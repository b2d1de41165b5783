import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

type LinkNews = {
  /** Of a magic link that opened the app, until a screen takes it. */
  token: string | null;
  /** The link that signed in dropped the account's password, and the user has yet to be asked for a new one. */
  passwordDropped: boolean;
};

export const useLinkNews = create<LinkNews>(() => ({ token: null, passwordDropped: false }));

/** Hands over the token of each link that opens the app, once. */
export const useOpenedLink = (onOpened: (token: string) => void): void => {
  const token = useLinkNews((news) => news.token);
  const take = useEffectEvent(onOpened);
  useEffect(() => {
    if (!token) return;
    useLinkNews.setState({ token: null });
    take(token);
  }, [token]);
};

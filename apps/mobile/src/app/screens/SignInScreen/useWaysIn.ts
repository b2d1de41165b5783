import { emailSchema, loginSchema, registrationSchema } from '@school-timetable/api';
import { useEffect, useRef, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import * as z from 'zod';

import { resolverFor } from '../../forms/resolverFor';
import { useRegister, useRequestMagicLink, useSignIn, useVerifyMagicLink } from '../../queries';
import { currentLanguage } from '../../translations/i18n';

type Credentials = { email: string; password: string };

const SCHEMAS = {
  password: loginSchema,
  newAccount: registrationSchema,
  link: z.object({ email: emailSchema, password: z.string() }),
};
export type WayIn = keyof typeof SCHEMAS;

type WaysIn = {
  control: Control<Credentials>;
  submit: (way: WayIn) => void;
  focusPassword: () => void;
  /** What the server is being asked for. */
  underWay: WayIn | 'openedLink' | undefined;
  failure: unknown;
  linkSentTo: string | undefined;
};

/** One form with three ways to send it, and the token of a magic link that opened the app. */
export const useWaysIn = (knownEmail: string, linkToken: string | undefined): WaysIn => {
  const requests = {
    password: useSignIn(),
    newAccount: useRegister(),
    link: useRequestMagicLink(),
    openedLink: useVerifyMagicLink(),
  };
  const checkedAs = useRef<WayIn>('password');
  const [latest, setLatest] = useState<{ way: WayIn; email: string; afterToken: string | undefined }>();
  const { control, handleSubmit, setFocus } = useForm<Credentials>({
    defaultValues: { email: knownEmail, password: '' },
    resolver: (...given) => resolverFor<Credentials, Credentials>(SCHEMAS[checkedAs.current])(...given),
  });

  const verifyLink = requests.openedLink.mutate;
  useEffect(() => {
    if (linkToken) verifyLink(linkToken);
  }, [linkToken, verifyLink]);

  const submit = (way: WayIn): void => {
    checkedAs.current = way;
    void handleSubmit((credentials) => {
      setLatest({ way, email: credentials.email, afterToken: linkToken });
      if (way === 'link') requests.link.mutate({ email: credentials.email, language: currentLanguage() });
      else requests[way].mutate(credentials);
    })();
  };

  const way = latest && latest.afterToken === linkToken ? latest.way : 'openedLink';
  const { isPending, isSuccess, error } = requests[way];
  return {
    control,
    submit,
    focusPassword: () => setFocus('password'),
    underWay: isPending ? way : undefined,
    failure: error,
    linkSentTo: way === 'link' && isSuccess ? latest?.email : undefined,
  };
};

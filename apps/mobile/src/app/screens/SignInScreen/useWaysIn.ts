import { emailSchema, loginSchema, registrationSchema } from '@school-timetable/api';
import { useRef, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import * as z from 'zod';

import { focusField } from '../../forms/focusField';
import { resolverFor } from '../../forms/resolverFor';
import { useOpenedLink } from '../../navigation/openedLink';
import { useRegister, useRequestMagicLink, useSignIn, useVerifyMagicLink } from '../../queries';
import { problemOf } from '../../stores';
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
  /** Checks the opened link again, when it got no answer. */
  retryLink: (() => void) | undefined;
  linkSentTo: string | undefined;
};

/** One form with three ways to send it, and the token of a magic link that opened the app. */
export const useWaysIn = (knownEmail: string): WaysIn => {
  const requests = {
    password: useSignIn(),
    newAccount: useRegister(),
    link: useRequestMagicLink(),
    openedLink: useVerifyMagicLink(),
  };
  const checkedAs = useRef<WayIn>('password');
  const [way, setWay] = useState<keyof typeof requests>('password');
  const { control, handleSubmit } = useForm<Credentials>({
    defaultValues: { email: knownEmail, password: '' },
    resolver: (...given) => resolverFor<Credentials, Credentials>(SCHEMAS[checkedAs.current])(...given),
  });

  const openLink = (token: string): void => {
    setWay('openedLink');
    requests.openedLink.mutate(token);
  };
  useOpenedLink(openLink);

  const submit = (chosen: WayIn): void => {
    checkedAs.current = chosen;
    void handleSubmit((credentials) => {
      setWay(chosen);
      if (chosen === 'link') requests.link.mutate({ email: credentials.email, language: currentLanguage() });
      else requests[chosen].mutate(credentials);
    })();
  };

  const { isPending, isSuccess, error } = requests[way];
  const mayRetryLink = way === 'openedLink' && !!error && problemOf(error).kind !== 'refused';
  return {
    control,
    submit,
    focusPassword: () => focusField(control, 'password'),
    underWay: isPending ? way : undefined,
    failure: error,
    retryLink: mayRetryLink ? () => openLink(requests.openedLink.variables!) : undefined,
    linkSentTo: way === 'link' && isSuccess ? requests.link.variables?.email : undefined,
  };
};

import type * as en from '../en/school';

export const signIn: typeof en.signIn = {
  promise: 'Un emploi du temps complet en quelques minutes, sans conflit ni heure creuse.',
  emailField: 'E-mail',
  passwordField: 'Mot de passe',
  password: 'Se connecter',
  newAccount: 'Créer un compte',
  link: 'Recevoir un lien de connexion',
  linkHint: 'Le lien ne demande pas de mot de passe : il sert aussi en cas d’oubli.',
  linkSent: 'Un lien a été envoyé à {{email}}. Ouvrez-le sur cet appareil dans les {{minutes}} minutes.',
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  linkTitle: 'Lien de connexion',
  useLink: 'Utiliser',
  alreadySignedIn:
    'Une session est déjà ouverte pour {{email}}. Si ce lien est destiné à une autre adresse, son compte prendra la place de celui-ci. Les modifications non synchronisées restent sur cet appareil.',
  passwordDropped:
    'Ce lien a prouvé que l’adresse est la vôtre. Pour écarter quiconque l’aurait utilisée avant vous, l’ancien mot de passe a été supprimé et les autres appareils ont été déconnectés. Choisissez un nouveau mot de passe, ou continuez à vous connecter par lien.',
  checkingLink: 'Vérification du lien…',
  expired: 'Votre session a pris fin. Reconnectez-vous : vos modifications sont toujours sur cet appareil.',
};

export const schools: typeof en.schools = {
  first: 'Créez votre premier établissement',
  firstHint: 'Commencez par son nom. La semaine vient ensuite.',
  name: 'Nom de l’établissement',
  create: 'Créer l’établissement',
  add: 'Ajouter un établissement',
  new: 'Établissement',
  week_one: '{{count}} jour · {{slots}} créneaux par classe',
  week_other: '{{count}} jours · {{slots}} créneaux par classe',
};

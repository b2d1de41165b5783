import type * as en from '../en/pro';

export const paywall: typeof en.paywall = {
  title: 'Pro',
  get: 'Passer à Pro',
  headline: 'Planifiez tout l’établissement avec Pro',
  promise: 'Un seul abonnement pour tous vos établissements et appareils.',
  limits: {
    school: 'L’offre gratuite est limitée à {{limit}} établissement',
    class: 'L’offre gratuite est limitée à {{limit}} classes',
    teacher: 'L’offre gratuite est limitée à {{limit}} enseignants',
    subject: 'L’offre gratuite est limitée à {{limit}} matières',
    room: 'L’offre gratuite est limitée à {{limit}} salles',
    version: 'L’offre gratuite est limitée à {{limit}} version',
  },
  features: {
    export: 'Enregistrez et partagez vos emplois du temps avec Pro',
    lock: 'Verrouillez vos versions avec Pro',
    support: 'L’assistance prioritaire est incluse dans Pro',
  },
  benefits: {
    unlimited: 'Établissements, classes, enseignants, matières et salles illimités',
    export: 'Des PDF et des tableaux à enregistrer, imprimer et partager',
    versions: 'Jusqu’à {{limit}} versions de chaque emploi du temps',
    support: 'Assistance prioritaire',
    noAds: 'Aucune publicité',
  },
  plans: { month: 'Mensuel', year: 'Annuel' },
  prices: { month: '{{price}} par mois', year: '{{price}} par an' },
  subscribe: 'S’abonner',
  restore: 'Restaurer les achats',
  renewal:
    'Votre compte {{store}} est débité à la confirmation. L’abonnement se renouvelle automatiquement au même prix, chaque mois ou chaque année, sauf résiliation au moins 24 heures avant l’échéance. Vous pouvez le résilier à tout moment dans les abonnements de ce compte.',
  termsUrl: 'Conditions d’utilisation',
  privacyUrl: 'Politique de confidentialité',
  test: 'Achat de test',
  testHint: 'Ce serveur est local. Rien n’est facturé, et Pro n’est valable qu’ici.',
  buy: 'Acheter',
  soldOnPhones:
    'Pro s’achète dans l’application iPhone ou Android. Abonnez-vous avec ce compte, et vous en profiterez ici aussi.',
  noPlans: 'Impossible de charger les offres. Vérifiez votre connexion.',
  outcomes: {
    pending: 'La boutique attend le paiement ou son approbation. Pro s’activera ensuite automatiquement.',
    suspended: 'Votre abonnement est en pause, ou son paiement a échoué. Reprenez-le dans Gérer l’abonnement.',
    unverified: 'Votre achat est enregistré, mais pas encore confirmé. L’application réessaiera, sans nouveau débit.',
    nothingOwned: 'Aucun abonnement à restaurer sur ce compte de la boutique.',
    ended: 'Votre ancien abonnement a pris fin. Abonnez-vous pour en commencer un nouveau.',
    storeUnreachable: 'La boutique est injoignable. Vérifiez votre connexion, puis réessayez.',
    storeRefused: 'La boutique n’a pas validé l’opération. Vérifiez votre compte, puis réessayez.',
  },
  active: 'Vous profitez de Pro',
  paidUntil: '{{plan}}, valable jusqu’au {{date}}',
  endedOn: 'Pro a pris fin le {{date}}. Toutes vos données sont conservées.',
  continue: 'Continuer',
  manage: 'Gérer l’abonnement',
  manageElsewhere: 'Gérez cet abonnement sur l’appareil où vous l’avez acheté.',
};

export const ad: typeof en.ad = { label: 'Publicité', message: 'Avec Pro, ni publicité ni limites' };

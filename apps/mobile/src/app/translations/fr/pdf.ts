import type * as en from '../en/pdf';

export const pdf: typeof en.pdf = {
  noVersionHint: 'Générez-en un, puis revenez l’imprimer ou le partager.',
  nothing: 'Rien à exporter',
  nothingHint: 'Ajoutez des classes et des enseignants dans « Gérer les données », puis relancez la génération.',
  previewOnly: 'Ceci est un aperçu. L’enregistrement et le partage sont inclus dans Pro.',
  scope: 'À exporter',
  all: { class: 'Toutes les classes', teacher: 'Tous les enseignants' },
  ofVersion: 'D’après la version active : {{name}}',
  file: 'Fichier',
  fileOf: '{{file}} sur {{files}}',
  fileRange: '{{place}} : de {{first}} à {{last}}',
  severalFiles: 'Les pages sont réparties en {{files}} fichiers. Exportez-les l’un après l’autre.',
  preview: 'Aperçu de la page : {{name}}',
  page: 'Page {{page}} sur {{pages}}',
  previous: 'Page précédente',
  next: 'Page suivante',
  share: 'Partager',
  saveOrShare: 'Enregistrer ou partager',
  creating: 'Création de la page {{page}} sur {{pages}}…',
  exported: 'Fichier exporté : {{name}}.pdf',
  failed: 'Impossible de créer le PDF',
  conflictsTitle_one: 'Cette version contient {{count}} conflit',
  conflictsTitle_other: 'Cette version contient {{count}} conflits',
  conflictsHint:
    'Le PDF montrera des cours qui ne peuvent pas avoir lieu tels quels, et omettra ceux qui tombent hors de la semaine.',
  exportAnyway: 'Exporter quand même',
};

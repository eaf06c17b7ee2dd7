export const legal = {
  disclaimer:
    'Es una guía de estudio sin afiliación con la EPA. Solo te certificas al aprobar el examen con una organización aprobada por la EPA.',
  shortDisclaimer:
    'Sin afiliación con la EPA. Solo te certificas al aprobar el examen con una entidad autorizada.',
  openEpa: 'Abrir el sitio de la EPA',
  sources: {
    title: 'Fuentes oficiales',
    sections: [
      {
        heading: 'La ley',
        text: 'Las preguntas y lecciones se basan en la Sección 608 de la Ley de Aire Limpio, la Ley AIM, las Partes 82 y 84 del 40 CFR y las reglas del DOT y de OSHA sobre cilindros y seguridad. Si esta app y el texto oficial difieren, manda el texto oficial.',
      },
      {
        heading: 'Guías y práctica del oficio',
        text: 'Algunos temas del examen no están en la ley. Esas preguntas citan el apartado más cercano de los temas de examen de la EPA, indican cuándo la respuesta es práctica del oficio o norma de la industria y muestran la regla más cercana como relacionada.',
      },
      {
        heading: 'Cómo se revisó el contenido',
        text: 'El contenido se escribió con modelos de IA. Después, cada pregunta pasó dos revisiones independientes hechas por modelos: una la resolvió sin ver la respuesta y otra la comparó con su fuente.',
      },
      {
        heading: 'No es el examen real',
        text: 'Estas preguntas son nuestras, no de la EPA. La app no está aprobada por la EPA y no puede garantizar que apruebes.',
      },
    ],
  },
  terms: {
    title: 'Términos de uso',
    sections: [
      {
        heading: 'Una guía de estudio',
        text: 'Subcool 608 es para tu estudio personal. No te certifica, no garantiza que apruebes ni da asesoría legal. En el trabajo, sigue las reglas vigentes y las instrucciones del fabricante.',
      },
      {
        heading: 'Plan mensual',
        text: 'El plan mensual desbloquea todo por un mes al precio que ves antes de comprar. Se renueva automáticamente hasta que canceles en las suscripciones de tu tienda. Borrar la app no lo cancela. Cuando termina, tu progreso se conserva.',
      },
      {
        heading: 'Plan de por vida',
        text: 'El plan de por vida es un solo pago y nunca vence. Puedes restaurarlo en cualquier dispositivo con la misma cuenta de la tienda.',
      },
      {
        heading: 'Pagos y reembolsos',
        text: 'App Store o Google Play se encarga de los pagos y reembolsos, y también aplican sus términos.',
      },
    ],
  },
  privacy: {
    title: 'Política de privacidad',
    sections: [
      {
        heading: 'No recopilamos nada',
        text: 'La app no tiene cuenta, anuncios ni analítica, y no nos envía nada. Tu progreso y tus ajustes se guardan en tu dispositivo.',
      },
      {
        heading: 'Respaldos',
        text: 'El respaldo de tu teléfono puede incluir los datos de la app, para que un teléfono nuevo conserve tu progreso. Un archivo de respaldo que exportes va solo adonde tú lo envíes.',
      },
      {
        heading: 'Compras y enlaces',
        text: 'La app le pregunta a tu tienda los precios y qué has comprado. Nunca ve tus datos de pago. Los enlaces a fuentes oficiales se abren en tu navegador.',
      },
      {
        heading: 'Cómo borrar tus datos',
        text: 'Borrar progreso, en Ajustes, elimina todo menos el registro de tu compra. Al borrar la app también se elimina ese registro.',
      },
    ],
  },
};

export const records = {
  title: 'Tus datos',
  working: 'Un momento…',
  replaceFailed:
    'No funcionó y no se cambió nada. Libera espacio en tu dispositivo e inténtalo de nuevo.',
  export: {
    title: 'Respaldar progreso',
    hint: 'Guarda o envía un archivo',
    failed: 'No se pudo crear el respaldo. Libera espacio en tu dispositivo e inténtalo de nuevo.',
    tooLarge:
      'No se creó el respaldo: tu historial pasa del límite de {{megabytes}} MB. Tu progreso sigue en este dispositivo.',
    incomplete_one: '{{count}} registro dañado no se pudo leer y no está en el respaldo.',
    incomplete_other: '{{count}} registros dañados no se pudieron leer y no están en el respaldo.',
  },
  restore: {
    title: 'Restaurar un respaldo',
    hint: 'Primero verás qué contiene',
    failed: 'No se pudo abrir el archivo. Guárdalo en este dispositivo y elígelo de nuevo.',
    question: '¿Restaurar este respaldo?',
    description:
      'Guardado el {{date, datetime(month: long; day: numeric; year: numeric)}}, estudiando para {{target}}.',
    answerCount: 'Respuestas',
    lessonCount: 'Lecciones',
    mockCount: 'Simulacros',
    warning: 'Reemplaza el progreso y los ajustes de este dispositivo. Tu compra no cambia.',
    confirm: 'Restaurar',
    done: 'Respaldo restaurado',
    refused: 'No se restauró nada',
    fault: {
      empty: 'El archivo está vacío. Descárgalo otra vez o crea un respaldo nuevo.',
      unknownFormat:
        'Este archivo no es un respaldo de Subcool 608, o se guardó con una codificación distinta de UTF-8.',
      truncated:
        'Este respaldo está incompleto o fue editado. Descárgalo otra vez o crea uno nuevo.',
      newerVersion: 'Este respaldo viene de una versión más nueva de la app. Actualízala primero.',
      corrupt:
        'Algunos registros de este respaldo están dañados o fueron editados. Crea un respaldo nuevo.',
      tooLarge: 'Este archivo pasa de {{megabytes}} MB, el límite de un respaldo.',
    },
  },
  reset: {
    title: 'Borrar progreso',
    warning:
      'Se borran de este dispositivo tus respuestas, lecciones, simulacros, racha y ajustes. Tu compra se conserva. No se puede deshacer.',
    prompt: 'Escribe {{word}} para confirmar',
    confirm: 'Borrar',
  },
  writeFailed: {
    title: 'Tu progreso no se está guardando',
    message: 'Libera espacio y no cierres la app. Seguirá intentando.',
  },
  quarantined: {
    title: 'Se dañaron algunos datos',
    message: 'Todo lo demás se cargó. En Ajustes puedes restaurar un respaldo o una compra.',
  },
  status: {
    slow: {
      title: 'Abriendo tu progreso',
      message: 'Está tardando más de lo normal.',
    },
    readFailed: {
      title: 'No se abrió tu progreso',
      message:
        'No se cambió ni se borró nada. Reintenta. Si sigue fallando, libera espacio y reinicia tu dispositivo.',
    },
    newerVersion: {
      title: 'Actualiza la app',
      message:
        'Tu progreso se guardó con una versión más nueva. Está intacto y se abrirá cuando actualices.',
    },
    crashed: {
      title: 'Algo salió mal',
      message: 'Tu progreso está a salvo. Reintentar te lleva a Inicio.',
    },
  },
};

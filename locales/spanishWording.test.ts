import { es } from './es';

it.each([/reserv/i, /veredicto/i, /dudoso/i, /Practica:/])('has no %s in the coach', pattern => {
  expect(JSON.stringify(es.coach)).not.toMatch(pattern);
});

it('labels the dismiss button "Cerrar aviso"', () => {
  expect(es.common.dismiss).toBe('Cerrar aviso');
});

it.each(['disclaimer', 'shortDisclaimer'] as const)('states both facts in legal.%s', key => {
  expect(es.legal[key]).toMatch(
    /sin afiliación con la EPA\. Solo te certificas al aprobar el examen con/i,
  );
});

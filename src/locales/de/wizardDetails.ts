export const wizardDetails = {
  explain: {
    rate: {
      text: 'Jedes Viertelprozent ändert den Mietzins um {{low}}\u00a0%. Bei Zinssätzen von 5 bis 6\u00a0% sind es {{middle}}\u00a0%, darüber {{high}}\u00a0%. Die Stufen werden addiert. Eine Senkung macht diese Erhöhung rückgängig und ist deshalb etwas kleiner.',
      baseRate: 'Basis Ihrer Miete',
      currentRate: 'Zinssatz seit {{date}}',
      steps_one: '{{count}} Stufe',
      steps_other: '{{count}} Stufen',
      reduction: 'Senkung: {{sum}}\u00a0÷\u00a0{{total}}',
      source: 'Bundesamt für Wohnungswesen',
    },
    inflation: {
      text: 'Die Vermieterschaft darf {{share}}\u00a0% der Teuerung seit der letzten Festsetzung verrechnen. Sinkende Preise erhöhen Ihren Anspruch. Beide Werte stammen unverändert vom Bundesamt für Statistik ({{indexBaseMonth}}\u00a0=\u00a0100).',
      index: 'Index {{month}}',
      change: 'Preisänderung',
      share: 'Davon {{share}}\u00a0%',
      source: 'Bundesamt für Statistik',
    },
    costs: {
      commonRates: 'Übliche Sätze',
      text: 'Viele Behörden lassen für höhere Unterhalts- und Betriebskosten eine Pauschale zu, oft {{defaultRate}}\u00a0% pro Jahr. Sie steht in keinem Gesetz, und Ihr Brief akzeptiert sie nur mit Nachweis. Luzern lässt drei Jahre lang keine zu, danach meist {{lucerneRate}}\u00a0%.',
      rate: 'Pauschale pro Jahr',
      saving: 'Mit diesem Satz sparen Sie {{amount}} pro Monat.',
      noSaving: 'Mit diesem Satz bleibt kein Anspruch.',
      zurichSource: 'Zürcher Gerichte zur Kostensteigerung',
      lucerneSource: 'Praxis in Luzern',
      errors: {
        malformed: 'Geben Sie eine Zahl von 0 bis {{maxRate}} ein, etwa 0.25.',
        tooManyDecimals: 'Verwenden Sie höchstens zwei Nach\u00adkommastellen.',
        tooHigh: 'Die Pauschale beträgt höchstens {{maxRate}}\u00a0% pro Jahr.',
      },
    },
    net: {
      title: 'So wird gerechnet',
      text: 'Teuerung und Kosten werden mit dem tieferen Zinssatz verrechnet. Prozentwerte erscheinen auf 0.01 gerundet. Senkli rechnet aber mit den genauen Werten und rundet nur die Ersparnis, auf 5 Rappen.',
      oldRent: 'Nettomietzins heute',
    },
    roundingNote: 'Prozentwerte sind auf 0.01 gerundet angezeigt.',
  },
  defences: {
    title: 'Mögliche Einwände',
    introduction:
      'Diese vier kann Senkli nicht berechnen. Jeder kann Ihren Anspruch kürzen oder aufheben, muss aber von der Vermieterschaft belegt werden.',
    reservation: {
      title: 'Ein Vorbehalt',
      text: 'Der Vertrag oder die letzte Anzeige behält eine Erhöhung vor. Das zählt nur, wenn sie in Franken oder Prozent beziffert ist.',
    },
    improvements: {
      title: 'Wert\u00advermehrende Arbeiten',
      text: 'Verbesserungen seit der letzten Festsetzung, etwa bessere Fenster. Reiner Unterhalt zählt nicht.',
    },
    yield: {
      title: 'Ungenügende Rendite',
      text: 'Schon der heutige Mietzins bringt nicht mehr als den zulässigen Ertrag.',
    },
    localRents: {
      title: 'Orts- und Quartier\u00adüblichkeit',
      text: 'Vergleichbare Wohnungen in der Nähe kosten ebenso viel wie Ihre.',
    },
  },
  dates: {
    title: 'Ab wann die Senkung gilt',
    text: 'Sie gilt ab dem nächsten Kündigungstermin, nie rückwirkend. Ihr Brief muss vor Beginn der Kündigungsfrist eintreffen. Termin und Frist stehen in Ihrem Vertrag.',
    noticePeriod: 'Kündigungsfrist',
    monthCount: '{{count}} Monate',
    terminationDates: 'Kündigungstermine',
    anyMonthEnd: 'Jedes Monatsende',
    exceptDecember: 'Jedes Monatsende ausser Dezember',
    monthEnds: 'Ende {{months}}',
    certainMonths: 'Nur bestimmte Monate',
    months: 'Kündbar auf Ende',
    monthsHint: 'Ein Termin wie «1.\u00a0April» meint Ende März.',
    effectiveDate: 'Tiefere Miete ab',
    receiptHint: 'Dafür muss Ihr Brief bis {{date}} eintreffen.',
    useEarliest: 'Nächsten Termin verwenden',
    errors: {
      monthsMissing: 'Wählen Sie mindestens einen Monat.',
      dateTooEarly:
        'Kündigungsfrist und Dauer Ihres Vertrags erlauben kein Datum vor dem {{date}}.',
    },
  },
};

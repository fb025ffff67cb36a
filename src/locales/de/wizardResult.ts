export const wizardResult = {
  result: {
    title: 'Ihre Miete kann sinken',
    selfSentTitle: 'Ihr Anspruch beim Versand',
    selfSentText:
      'Berechnet auf den {{date}}, den Tag Ihres Begehrens. Weitere Schreiben nennen diesen Mietzins und dieses Datum. Ein anderes Datum können Sie unten wählen.',
    monthlySaving: 'Ihre Ersparnis pro Monat',
    yearlySaving: 'Pro Jahr',
    newRent: 'Neue Miete',
    effectiveDate: 'Ab',
    rate: 'Tieferer Referenzzins',
    inflation: 'Teuerung',
    inflationDetail: '{{share}}\u00a0% von Index {{cpiBase}}\u00a0→\u00a0{{cpiCurrent}}',
    costs: 'Höhere Kosten',
    costsDetail_one: '{{rate}}\u00a0% pro Jahr, {{count}}\u00a0Monat',
    costsDetail_other: '{{rate}}\u00a0% pro Jahr, {{count}}\u00a0Monate',
    net: 'Mietänderung',
    balance: 'Saldo',
    sendBy: 'Bis {{date}} senden',
    sendToday: 'Heute senden',
    lowerRentFrom: 'Tiefere Miete ab {{date}}',
    assumedDates: 'Falls monatlich kündbar',
    chosenDate: 'Für das gewählte Datum',
    termEnd: 'Auf das Ende der festen Dauer',
    noticeTerms: '{{count}} Monate Frist · {{dates}}',
    withoutCosts: 'Ersparnis ohne Kostenpauschale: {{amount}}.',
    defencesLink: 'Was kann die Vermieterschaft einwenden?',
    price: 'A-Post-Brief: {{price}}',
    payback_one: 'Schon im ersten Monat eingespart',
    payback_other: 'Nach {{count}} Monaten eingespart',
    defences: 'Nicht eingerechnet',
    defencesSummary: 'Vorbehalte, Mehrleistungen, ungenügende Rendite, Ortsüblichkeit',
    officialData: 'Amtliche Zahlen',
    officialDataDetail: 'Zinssatz Stand {{date}}, Index {{month}}',
    distantDate:
      'Es eilt nicht. Zinssatz und Preise können sich noch ändern. Sie können auch kurz vor dem {{date}} erneut prüfen.',
    submit: 'Brief erstellen · {{price}}',
    footnote: 'Zinssatz per {{date}}. Keine\u00a0Rechtsberatung.',
    confirmRate: {
      title: 'Welcher Zinssatz steht bei Ihnen?',
      text: 'Aus Ihrem Datum haben wir {{rate}} angenommen. Das ergäbe keinen Anspruch. Mietzinse werden aber oft Monate vorher festgelegt, zu einem früheren Satz. Sehen Sie in der letzten Anzeige oder im Vertrag nach.',
      prefilled: 'Galt an Ihrem Datum',
      alternative: 'Galt in den Monaten davor',
      submit: '{{rate}} bestätigen',
    },
    missingCpi: {
      title: 'Dieser Index ist noch nicht veröffentlicht',
      text: 'Für {{month}} gibt es keinen amtlichen Landesindex, und Senkli schätzt nie. Der neueste ist {{newestMonth}}.',
    },
    changeEntries: 'Angaben ändern',
  },
  noClaim: {
    rateUnchanged: {
      title: 'Zurzeit kein Anspruch',
      text: 'Ihr Mietzins beruht bereits auf dem heutigen Referenzzinssatz von {{currentRate}}. Sobald er sinkt, können Sie eine Senkung verlangen.',
    },
    rateHigher: {
      title: 'Zurzeit kein Anspruch',
      text: 'Ihr Mietzins beruht auf {{baseRate}}, und der heutige Referenzzinssatz ist höher: {{currentRate}}. Ein Begehren könnte eine Erhöhung auslösen.',
    },
    offsetsExceedReduction: {
      title: 'Die Teuerung überwiegt',
      text: 'Der Zinssatz ist gesunken, doch die Vermieterschaft darf die Teuerung verrechnen. Auch ohne Kostenpauschale bleibt kein Anspruch.',
    },
    costsExceedReduction: {
      title: 'Nur die Pauschale steht im Weg',
      text: 'Ohne Kostenpauschale sparen Sie {{amount}} pro Monat. Die Pauschale steht in keinem Gesetz, und Sie dürfen Belege verlangen. Weist die Vermieterschaft höhere Kosten nach, gehen Sie vielleicht leer aus.',
    },
    claimWithoutCosts: 'Ohne Pauschale verlangen',
    adviceTitle: 'Was Sie tun können',
    stepped: {
      title: 'Kein Anspruch während der Staffelung',
      text: 'Solange die vereinbarte Staffelung läuft, wirkt sich der Referenzzinssatz nicht auf Ihren Mietzins aus.',
      advice:
        'Fragen Sie einige Monate vor Ablauf beim Mieterverband nach. Prüfen Sie danach erneut mit «Gewöhnlich, unbefristet».',
    },
    fixedTerm: {
      title: 'Kein Anspruch bei befristetem Vertrag',
      text: 'Eine Senkung gilt ab dem nächsten Kündigungstermin. Ihr Vertrag hat bis zu seinem Ende keinen.',
      advice:
        'Sprechen Sie den tieferen Zinssatz bei einer Verlängerung an. Verlängert sich Ihr Vertrag von selbst, wählen Sie «Mit Mindest\u00addauer».',
    },
    subsidised: {
      title: 'Eine Behörde bestimmt Ihren Mietzins',
      text: 'Das Recht auf Herabsetzung gilt nicht für Wohnungen, die gefördert sind und deren Mietzins kontrolliert wird.',
      advice:
        'Bitten Sie die Stelle, die Ihren Mietzins kontrolliert, um eine Überprüfung. Ihr Vertrag oder Ihre Gemeinde nennt sie.',
    },
    luxury: {
      title: 'Luxus\u00adwohnung: kein Anspruch',
      text: 'Der Schutz vor miss\u00adbräuchlichen Mietzinsen gilt nicht für luxuriöse Wohnungen und Häuser ab sechs Wohnräumen.',
      advice:
        'Grösse allein ist kein Luxus. Ist Ihre Wohnung nur gross, wählen Sie «Gewöhnlich, unbefristet». Sonst bleibt das Gespräch mit der Vermieter\u00adschaft.',
    },
    holiday: {
      title: 'Ferien\u00adwohnung: kein Anspruch',
      text: 'Die Regeln für Wohnräume gelten nicht für Ferien\u00adwohnungen, die für höchstens drei Monate gemietet werden.',
      advice:
        'Mieten Sie länger, wählen Sie «Gewöhnlich, unbefristet». Sonst kann nur die Vermieter\u00adschaft einem tieferen Preis zustimmen.',
    },
  },
};

import type { CreateWording } from '../../utils/letters/LetterWording';

export const createGermanWording: CreateWording = (claim, selectForm) => ({
  common: {
    dateLine: (city, date) => `${city}, ${date}`,
    registeredMail: 'Einschreiben',
    priorityMail: 'A-Post',
    property: (address) => `Mietobjekt: ${address}`,
    landlord: (name) => `Vermieterschaft: ${name}`,
    salutation: 'Sehr geehrte Damen und Herren',
    closing: 'Freundliche Grüsse',
    rateChange: `${selectForm('Mein', 'Unser')} Mietzins wurde zuletzt per ${claim.lastAdjustmentDate} festgesetzt und beruht auf einem Referenzzinssatz von ${claim.baseRate}. Seit dem ${claim.currentRateDate} beträgt der Referenzzinssatz ${claim.currentRate}.`,
    requestSent: (requestDate) =>
      `Mit Schreiben vom ${requestDate} ${selectForm('habe ich', 'haben wir')} gestützt auf Art.\u00a0270a OR um Herabsetzung des Mietzinses ersucht.`,
    requestDelivered: (deliveredDate) => `Das Schreiben wurde am ${deliveredDate} zugestellt.`,
    claimSummary: `Nach ${selectForm('meiner', 'unserer')} Berechnung sinkt der monatliche Nettomietzins per ${claim.effectiveDate} von ${claim.oldRent} auf ${claim.newRent}.`,
  },
  calculation: {
    rate: 'Referenzzinssatz',
    rateDetail: `Senkung von ${claim.baseRate} auf ${claim.currentRate} (Art.\u00a013 VMWG)`,
    inflation: 'Teuerung',
    inflationDetail: `${claim.inflationShare} der Veränderung des Landesindexes (LIK) von ${claim.cpiBase} (${claim.cpiBaseMonth}) auf ${claim.cpiCurrent} (${claim.cpiCurrentMonth}), Basis ${claim.cpiIndexBaseMonth}\u00a0=\u00a0100 (Art.\u00a016 VMWG)`,
    costs: 'Kostenpauschale',
    costsDetail: `${claim.costRate} pro Jahr für ${claim.costMonthCount} ${claim.costMonthCount === 1 ? 'Monat' : 'Monate'}`,
    total: 'Total',
    totalDetail: 'Prozentwerte gerundet dargestellt',
    oldRent: 'Bisheriger Nettomietzins pro Monat',
    saving: 'Herabsetzung',
    newRent: 'Neuer Nettomietzins pro Monat',
    costReservation: `Die Kostenpauschale ${selectForm('berücksichtige ich', 'berücksichtigen wir')} ohne Anerkennung einer Rechtspflicht und unter Vorbehalt des Nachweises.`,
    noCostAllowance: `Kostensteigerungen ${selectForm('anerkenne ich', 'anerkennen wir')} nur gegen Nachweis; eine Pauschale ist deshalb nicht eingerechnet.`,
  },
  request: {
    subject: 'Begehren um Herabsetzung des Mietzinses',
    legalBasis:
      'Gestützt auf Art.\u00a0270a OR und Art.\u00a013 VMWG ergibt sich folgende Anpassung:',
    demand: `${selectForm('Ich ersuche', 'Wir ersuchen')} Sie, den monatlichen Nettomietzins per ${claim.effectiveDate}, andernfalls auf den nächstmöglichen Kündigungstermin, von ${claim.oldRent} auf ${claim.newRent} herabzusetzen.`,
    answer: `Bitte antworten Sie ${selectForm('mir', 'uns')} innert 30 Tagen nach Erhalt schriftlich (Art.\u00a0270a Abs.\u00a02 OR). Sollten Sie dem Begehren nicht oder nur teilweise entsprechen, ${selectForm('bitte ich', 'bitten wir')} um eine Begründung. Besten Dank.`,
  },
  reminder: {
    subject: 'Erinnerung: Begehren um Herabsetzung des Mietzinses',
    notYetAnswered: (responseDeadline) =>
      `Bisher ${selectForm('habe ich', 'haben wir')} keine Stellungnahme erhalten. Die Antwortfrist von 30 Tagen (Art.\u00a0270a Abs.\u00a02 OR) läuft nach ${selectForm('meiner', 'unserer')} Berechnung bis zum ${responseDeadline}.`,
    overdue: `Die Antwortfrist von 30 Tagen (Art.\u00a0270a Abs.\u00a02 OR) ist abgelaufen, ohne dass ${selectForm('ich eine Stellungnahme erhalten habe', 'wir eine Stellungnahme erhalten haben')}.`,
    finalDate: (finalDate) =>
      `${selectForm('Ich bitte Sie, mir', 'Wir bitten Sie, uns')} die Herabsetzung bis zum ${finalDate} schriftlich zu bestätigen.`,
    conciliationNotice: `Andernfalls ${selectForm('werde ich', 'werden wir')} die Schlichtungsbehörde anrufen, um die gesetzliche Frist zu wahren. Eine einvernehmliche Lösung ist ${selectForm('mir', 'uns')} lieber. Sollte sich Ihre Antwort mit diesem Schreiben gekreuzt haben, betrachten Sie es bitte als gegenstandslos.`,
  },
  docRequest: {
    subject: 'Herabsetzung des Mietzinses: Bitte um Unterlagen',
    answered: (receivedDate) =>
      `Besten Dank für Ihre Antwort, die ${selectForm('ich', 'wir')} am ${receivedDate} erhalten ${selectForm('habe', 'haben')}. Sie entsprechen dem Begehren darin nicht oder nicht vollständig.`,
    unanswered: `Falls Sie dem Begehren nicht oder nur teilweise entsprechen möchten, ${selectForm('würde ich', 'würden wir')} Ihre Gründe gerne nachvollziehen. Bitte senden Sie ${selectForm('mir', 'uns')} in diesem Fall:`,
    reasons: {
      costs: {
        introduction: `Sie verweisen auf gestiegene Kosten. Bitte senden Sie ${selectForm('mir', 'uns')} dazu:`,
        documents: [
          'eine Aufstellung der Unterhalts- und Betriebskosten für die Jahre vor und seit der letzten Mietzinsfestsetzung',
          'die zugehörigen Liegenschaftsabrechnungen oder Belege',
          'den Schlüssel, nach dem die Kosten auf das Mietobjekt verteilt werden',
        ],
      },
      inflation: {
        introduction: `Sie verweisen auf die Teuerung. Bitte senden Sie ${selectForm('mir', 'uns')} dazu:`,
        documents: [
          'die verwendeten Stände des Landesindexes der Konsumentenpreise mit Monat und Indexbasis',
          'die Berechnung des angerechneten Anteils der Teuerung',
        ],
      },
      reservation: {
        introduction: `Sie verweisen auf einen Mietzinsvorbehalt. Bitte senden Sie ${selectForm('mir', 'uns')} dazu:`,
        documents: [
          'den Vertrag oder die Mitteilung, worin der Vorbehalt in Franken oder Prozenten beziffert ist',
          'die Begründung und die Berechnung des Vorbehalts',
        ],
      },
      improvements: {
        introduction: `Sie verweisen auf wertvermehrende Investitionen. Bitte senden Sie ${selectForm('mir', 'uns')} dazu:`,
        documents: [
          'die Bauabrechnung mit Art und Abschlussdatum der Arbeiten sowie allfälligen Förderbeiträgen',
          'die Aufteilung in wertvermehrende und werterhaltende Anteile',
          'die Berechnung des Anteils, der auf das Mietobjekt entfällt',
        ],
      },
      yield: {
        introduction: `Sie verweisen auf einen ungenügenden Ertrag. Bitte senden Sie ${selectForm('mir', 'uns')} dazu:`,
        documents: [
          'die Renditeberechnung mit Anlagekosten, Eigenkapital und Fremdkapital',
          'die Hypothekarzinsen sowie die Unterhalts- und Betriebskosten der letzten Jahre',
          'die Mietzinseinnahmen der Liegenschaft und den Anteil des Mietobjekts',
        ],
      },
      localRents: {
        introduction: `Sie verweisen auf die orts- und quartierüblichen Mietzinse. Bitte senden Sie ${selectForm('mir', 'uns')} dazu:`,
        documents: [
          'die Vergleichsobjekte mit Lage, Grösse, Ausstattung, Zustand und Bauperiode, oder die verwendete amtliche Statistik',
          'deren Nettomietzinse und den Referenzzinssatz, auf dem sie beruhen',
        ],
      },
      none: {
        introduction: `Damit ${selectForm('ich Ihren Entscheid nachvollziehen kann, bitte ich', 'wir Ihren Entscheid nachvollziehen können, bitten wir')} Sie um:`,
        documents: [
          'die Gründe, die aus Ihrer Sicht gegen die Herabsetzung sprechen',
          'Ihre Berechnung mit Referenzzinssatz, Indexständen und Kostenstand',
          'die Belege zu den Beträgen, die Sie verrechnen',
        ],
      },
    },
    reservation: `Für eine baldige Zustellung ${selectForm('danke ich', 'danken wir')} Ihnen. ${selectForm('Ich halte', 'Wir halten')} am Begehren fest und ${selectForm('behalte mir', 'behalten uns')} vor, innert der gesetzlichen Frist die Schlichtungsbehörde anzurufen.`,
  },
  conciliation: {
    subject: 'Schlichtungsgesuch betreffend Herabsetzung des Mietzinses',
    reference: (setCount) =>
      `Art.\u00a0202 ZPO und Art.\u00a0270a OR; eingereicht in ${setCount} Exemplaren`,
    claimant: 'Klagende Partei (Mieterschaft)',
    respondent: 'Beklagte Partei (Vermieterschaft)',
    furtherRespondent: 'Weitere beklagte Partei (Mitmieterschaft)',
    property: 'Mietobjekt',
    telephone: (phoneNumber) => `Telefon: ${phoneNumber}`,
    representedBy: (propertyManager) => `vertreten durch ${propertyManager}`,
    introduction: `${selectForm('Ich ersuche', 'Wir ersuchen')} Sie um Durchführung eines Schlichtungsverfahrens und ${selectForm('stelle', 'stellen')} folgende Begehren.`,
    reliefHeading: 'Rechtsbegehren',
    relief: [
      `Der monatliche Nettomietzins sei per ${claim.effectiveDate}, eventualiter auf den nächstmöglichen Kündigungstermin, von ${claim.oldRent} um ${claim.monthlySaving} auf ${claim.newRent} herabzusetzen.`,
      'Die Vermieterschaft sei zu verpflichten, die ab diesem Zeitpunkt zu viel bezahlten Mietzinse zurückzuerstatten.',
      'Die Vermieterschaft sei aufzufordern, die Belege für allfällige Einwendungen vorzulegen.',
    ],
    matterHeading: 'Streitgegenstand',
    silence: 'Die Vermieterschaft hat innert der Frist von 30 Tagen nicht Stellung genommen.',
    refusal: (receivedDate) =>
      `Die Vermieterschaft hat das Begehren abgelehnt. Ihre Antwort ist am ${receivedDate} eingegangen.`,
    partialAnswer: (receivedDate) =>
      `Die Vermieterschaft hat dem Begehren nur teilweise entsprochen. Ihre Antwort ist am ${receivedDate} eingegangen.`,
    offer: (newRent, startDate) =>
      `Sie bietet einen Nettomietzins von ${newRent} per ${startDate} an.`,
    nonSigningTenant: (name) =>
      `${name} ist ebenfalls Partei des Mietvertrags, unterzeichnet dieses Gesuch nicht und wird deshalb auf der beklagten Seite in das Verfahren einbezogen.`,
    conclusion: `${selectForm('Ich bitte', 'Wir bitten')} Sie, die Parteien zur Schlichtungsverhandlung vorzuladen.`,
    enclosuresHeading: 'Beilagen',
    photoTitles: {
      lease: 'Mietvertrag',
      rentNotice: 'Letzte Mietzinsanpassung',
      ownRequest: 'Herabsetzungsbegehren',
      answer: 'Antwort der Vermieterschaft',
    },
    letterTitle: {
      request: (letterDate) => `Herabsetzungsbegehren vom ${letterDate}`,
      reminder: (letterDate) => `Erinnerung vom ${letterDate}`,
      docRequest: (letterDate) => `Bitte um Unterlagen vom ${letterDate}`,
    },
    caption: (enclosureNumber, title) => `Beilage ${enclosureNumber}: ${title}`,
    placeholders: {
      authority: '[Schlichtungsbehörde]',
      landlord: '[Name der Vermieterschaft]',
      street: '[Strasse]',
      postcode: '[PLZ]',
      city: '[Ort]',
      phone: '[Telefonnummer]',
    },
  },
});

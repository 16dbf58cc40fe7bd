export const brainSheetScreens = [
  {
    name: 'BrainSheets',
    title: 'brainSheet.title',
    load: () => require('./SheetListScreen.js').SheetListScreen,
    needs: ['slots', 'shift'],
  },
  {
    name: 'NewSheet',
    title: 'brainSheet.newPatient',
    load: () => require('./NewSheetScreen.js').NewSheetScreen,
    needs: ['slots', 'shift'],
    paid: true,
  },
  {name: 'Sheet', title: 'brainSheet.sheet', load: () => require('./SheetScreen.js').SheetScreen, needs: ['slots']},
  {
    name: 'PatientDetails',
    title: 'brainSheet.details.title',
    load: () => require('./PatientDetailsScreen.js').PatientDetailsScreen,
    needs: ['slots'],
  },
  {
    name: 'RowValue',
    title: 'common.edit',
    load: () => require('./rows/RowValueScreen.js').RowValueScreen,
    needs: ['slots'],
  },
  {
    name: 'SheetWeight',
    title: 'brainSheet.rows.editWeight',
    load: () => require('./rows/WeightScreen.js').WeightScreen,
    needs: ['slots'],
  },
  {
    name: 'RowSetup',
    title: 'brainSheet.rows.add',
    load: () => require('./rows/RowSetupScreen.js').RowSetupScreen,
    needs: ['slots'],
  },
  {
    name: 'SaveTemplate',
    title: 'brainSheet.templates.saveAs',
    load: () => require('./templates/SaveTemplateScreen.js').SaveTemplateScreen,
    needs: ['slots', 'templates'],
  },
  {
    name: 'Templates',
    title: 'brainSheet.templates.title',
    load: () => require('./templates/TemplatesScreen.js').TemplatesScreen,
    needs: ['templates'],
  },
];

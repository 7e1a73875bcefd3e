import { describeAnswers } from '../support/describeAnswers';

describeAnswers(
  'matrices',
  { answerKind: 'matrix', requiredForm: 'simplified', variables: [] },
  {
    '[[1, -1/2], [-2, 3/2]]': {
      '[[1; -((1)/(2))]; [-2; (3)/(2)]]': 'correct',
      'X = [[1, -0.5], [-2, 1.5]]': 'correct',
      '(1/2)[[2, -1], [-4, 3]]': 'wrongForm',
      '[[1, -1/2], [2, 3/2]]': 'wrong wrongEntry 2 and 1',
      '[[1, -1/2], [-2]]': 'wrong wrongDimensions 2 and 2',
      '1, 2': 'wrong expectedMatrix',
      '[[1; ()]; [-2; 3]]': 'parseError',
    },
    '[[4], [-7]]': {
      '[[4]; [-7]]': 'correct',
      '[[4, -7]]': 'wrong',
    },
  },
);

describeAnswers(
  'Spanish',
  { answerKind: 'matrix', variables: [], language: 'es' },
  {
    '[[1, 0, 0, 2], [0, 1, 0, 3], [0, 0, 1, 4]]': {
      '[[1,0,0,2],[0,1,0,3],[0,0,1,4]]': 'correct',
    },
    '[[1.5, 2], [3, 4]]': {
      '[[1,5,2],[3,4]]': 'correct',
    },
  },
);
